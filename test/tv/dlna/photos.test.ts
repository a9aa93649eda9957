import { expect, it } from "vitest";

import { connectRenderer } from "./rendererFixture";

it("sends no Stop between photos to a TV that takes the next one directly", async () => {
  const { showPhoto, getCommands } = await connectRenderer();
  await showPhoto("first");
  await showPhoto("second");
  expect(getCommands()).toEqual(["SetAVTransportURI", "Play", "SetAVTransportURI", "Play"]);
});

it("shows the next photo on a TV that takes it only after Stop", async () => {
  const { showPhoto, getPlayingTitle } = await connectRenderer({ loadBeforeStop: 701 });
  await showPhoto("first");
  await showPhoto("second");
  expect(getPlayingTitle()).toBe("second");
});

it("changes photos without Stop on a TV that reports STOPPED while it shows one", async () => {
  const { showPhoto, getCommands, getPlayingTitle } = await connectRenderer({
    reportsPhotoAsStopped: true,
  });
  await showPhoto("first");
  await showPhoto("second");
  expect(getPlayingTitle()).toBe("second");
  expect(getCommands()).not.toContain("Stop");
});

it("shows the first photo on a TV that needs a second Play", async () => {
  const { showPhoto, getPlayingTitle } = await connectRenderer({ needsSecondPlayForPhoto: true });
  await showPhoto("first");
  expect(getPlayingTitle()).toBe("first");
});

it("sends a single Play for the following photos", async () => {
  const { renderer, showPhoto, getCommands } = await connectRenderer({
    needsSecondPlayForPhoto: true,
  });
  await showPhoto("first");
  renderer.requests.length = 0;
  await showPhoto("second");
  expect(getCommands()).toEqual(["SetAVTransportURI", "Play"]);
});
