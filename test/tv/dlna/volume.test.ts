import { expect, it } from "vitest";

import { connectRenderer } from "./rendererFixture";

it("changes nothing on connect", async () => {
  const { connectResult, getCommands } = await connectRenderer();
  expect(connectResult).toMatchObject({ info: { hasVolume: true } });
  expect(getCommands()).toEqual([]);
});

it("reads the level within the range that the TV declares", async () => {
  const { gateway, key, tv } = await connectRenderer({}, 30);
  tv.setVolume(12);
  expect(await gateway.getVolume(key)).toEqual({
    level: 12,
    maxLevel: 30,
    isMuted: false,
    isFixed: false,
  });
});

it.each([
  [13, 13],
  [100, 30],
  [-1, 0],
])("sends level %i to a TV with a range of 0 to 30 as %i", async (level, expectedVolume) => {
  const { gateway, key, tv } = await connectRenderer({}, 30);
  await gateway.setVolume(key, level);
  expect(tv.screen.getState().volume).toBe(expectedVolume);
});

it.each([
  ["applies every level", {}, 13],
  ["rounds the next level down", { roundsVolumeDown: true }, 14],
])("steps up from 12 on a TV that %s", async (_description, quirks, expectedVolume) => {
  const { gateway, key, tv } = await connectRenderer(quirks, 30);
  tv.setVolume(12);
  await gateway.setVolume(key, (await gateway.getVolume(key)).level + 1);
  expect(tv.screen.getState().volume).toBe(expectedVolume);
});

it("mutes and unmutes", async () => {
  const { gateway, key } = await connectRenderer();
  await gateway.setMuted(key, true);
  expect((await gateway.getVolume(key)).isMuted).toBe(true);
  await gateway.setMuted(key, false);
  expect((await gateway.getVolume(key)).isMuted).toBe(false);
});

it("reads the level of a TV that has no GetMute", async () => {
  const { gateway, key, tv } = await connectRenderer({ faults: { GetMute: 401 } });
  tv.setVolume(7);
  expect(await gateway.getVolume(key)).toMatchObject({ level: 7, isMuted: false });
});

it("reports the unchanged level of a TV that ignores SetVolume", async () => {
  const { gateway, key, tv } = await connectRenderer({ ignoresVolume: true });
  tv.setVolume(7);
  await gateway.setVolume(key, 50);
  expect((await gateway.getVolume(key)).level).toBe(7);
});

it("reports a fixed volume when the TV does not list SetVolume", async () => {
  const { gateway, key } = await connectRenderer({ hasFixedVolume: true });
  expect((await gateway.getVolume(key)).isFixed).toBe(true);
});
