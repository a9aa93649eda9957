/** A third-party sender drives our simulated renderer, so that it cannot share a mistake with ours. */
import { promisify } from "node:util";
import MediaRendererClient from "upnp-mediarenderer-client";
import { expect, it } from "vitest";

import { connectRenderer } from "../tv/dlna/rendererFixture";

async function playWithThirdPartyClient() {
  const { tv, renderer, origin } = await connectRenderer();
  const client = new MediaRendererClient(renderer.loopbackLocation);
  await promisify(client.load).call(client, `${origin}/film`, {
    autoplay: true,
    contentType: "video/mp4",
    metadata: { title: "Cats & Dogs", type: "video" },
  });
  return { tv, client };
}

it("plays a video with its title", async () => {
  const { tv } = await playWithThirdPartyClient();
  expect(tv.player.getPlayback()).toMatchObject({
    state: "playing",
    media: { kind: "video", title: "Cats & Dogs", mimeType: "video/mp4" },
  });
});

it("reports the position after a pause and a seek", async () => {
  const { client } = await playWithThirdPartyClient();
  await promisify(client.pause).call(client);
  await promisify(client.seek).call(client, 3_723);
  expect(await promisify(client.getPosition).call(client)).toBe(3_723);
});

it("sets the volume", async () => {
  const { tv, client } = await playWithThirdPartyClient();
  await promisify(client.setVolume).call(client, 37);
  expect(tv.screen.getState().volume).toBe(37);
});
