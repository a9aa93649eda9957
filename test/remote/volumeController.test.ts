import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { getVolumeMode } from "../../src/features/remote/availability";
import { createRemoteFixture, KEY_LINK, RENDERER_LINK } from "./remoteFixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createVolumeFixture(initialVolume = {}, links = [RENDERER_LINK]) {
  const fixture = createRemoteFixture(links);
  const { remote, player, connection } = fixture;
  player.volume = { ...player.volume, ...initialVolume };
  await remote.volume.readStatus();
  return {
    ...fixture,
    getMode: () => getVolumeMode(connection.getState(), remote.volume.state.getState()),
    async setLevels(...levels: number[]) {
      levels.forEach(remote.setVolumeLevel);
      await vi.runAllTimersAsync();
    },
  };
}

it("sends nothing on connect", async () => {
  const { player } = createRemoteFixture([RENDERER_LINK]);
  await vi.runAllTimersAsync();
  expect(player.calls).toEqual([]);
});

it("steps from the level that the TV's own remote set", async () => {
  const { remote, player } = await createVolumeFixture({ level: 5, maxLevel: 30 });
  player.volume = { ...player.volume, level: 12 };
  await remote.pressKey("VOL_UP");
  expect(player.volume.level).toBe(13);
});

it("stays within the TV's range", async () => {
  const { remote, player } = await createVolumeFixture({ level: 30, maxLevel: 30 });
  await remote.pressKey("VOL_UP");
  expect(player.volume.level).toBe(30);
});

it("counts each of several quick presses", async () => {
  const { remote, player } = await createVolumeFixture({ level: 10 });
  player.getReply = () => ({ delayMs: 200 });
  for (let pressIndex = 0; pressIndex < 3; pressIndex += 1) void remote.pressKey("VOL_DOWN");
  await vi.runAllTimersAsync();
  expect(player.volume.level).toBe(7);
});

it("collapses a drag into its first and last level", async () => {
  const { player, setLevels } = await createVolumeFixture();
  await setLevels(21, 25, 30, 35);
  expect(player.calls.filter(({ method }) => method === "setVolume")).toHaveLength(2);
  expect(player.volume.level).toBe(35);
});

it("shows the previous level again after a failed write", async () => {
  const { remote, player, failures, setLevels } = await createVolumeFixture({ level: 20 });
  player.getReply = () => ({ errorCode: "unreachable" });
  await setLevels(40);
  expect(remote.volume.state.getState().status.level).toBe(20);
  expect(failures).toEqual(["unreachable"]);
});

it.each([
  ["keys", [RENDERER_LINK, KEY_LINK]],
  ["unavailable", [RENDERER_LINK]],
])("falls back to mode %s when the TV ignores levels", async (expectedMode, links) => {
  const { player, setLevels, getMode } = await createVolumeFixture({}, links);
  player.getReply = () => ({ isIgnored: true });
  await setLevels(40);
  expect(getMode()).toBe(expectedMode);
});

it.each([
  ["keys", [RENDERER_LINK, KEY_LINK]],
  ["unavailable", [RENDERER_LINK]],
])("uses mode %s when the level is fixed", async (expectedMode, links) => {
  const { getMode } = await createVolumeFixture({ isFixed: true }, links);
  expect(getMode()).toBe(expectedMode);
});

it("keeps levels for a TV that only stops at its own limit", async () => {
  const { player, setLevels, getMode } = await createVolumeFixture();
  await setLevels(50);
  player.getReply = () => ({ isIgnored: true });
  await setLevels(51);
  expect(getMode()).toBe("level");
});

it("forgets the level when another TV is connected", async () => {
  const { remote, connection } = await createVolumeFixture();
  connection.setState({ ...connection.getState(), tvId: "other" });
  expect(remote.volume.state.getState().status).toBeNull();
});
