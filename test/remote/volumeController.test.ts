import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { getVolumeMode } from "../../src/features/remote/availability";
import { createRemoteFixture, KEY_LINK, RENDERER_LINK } from "./remoteFixture";

const OTHER_LINK = { ...RENDERER_LINK, discoveryKey: "cast:other" };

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
  connection.setState({ ...connection.getState(), tvId: "other", links: [OTHER_LINK] });
  expect(remote.volume.state.getState().status).toBeNull();
});

it("keeps levels for a TV that takes 2 s to report a new level", async () => {
  const { player, setLevels, getMode } = await createVolumeFixture();
  player.getReply = () => ({ isIgnored: true });
  setTimeout(() => (player.volume = { ...player.volume, level: 40 }), 2_000);
  await setLevels(40);
  expect(getMode()).toBe("level");
});

it("ignores the late answer to a read that preceded a write", async () => {
  const { remote, player, setLevels } = await createVolumeFixture();
  player.getReply = () => ({ delayMs: 4_000 });
  void remote.volume.readStatus();
  player.getReply = () => undefined;
  await setLevels(40);
  const expectedState = { status: { level: 40 }, appliesLevels: true };
  expect(remote.volume.state.getState()).toMatchObject(expectedState);
});

it("does not step from the previous TV's level when its answer arrives late", async () => {
  const { remote, player, connection } = await createVolumeFixture({ level: 80 });
  player.getReply = () => ({ delayMs: 2_000 });
  const lateRead = remote.volume.readStatus();
  connection.setState({ ...connection.getState(), tvId: "other", links: [OTHER_LINK] });
  player.volume = { ...player.volume, level: 10 };
  await Promise.allSettled([lateRead, remote.pressKey("VOL_UP"), vi.runAllTimersAsync()]);
  expect(player.volume.level).toBe(11);
});

it("forgets the level when another link of the TV, with its own range, takes over", async () => {
  const { remote, connection } = await createVolumeFixture({}, [RENDERER_LINK, OTHER_LINK]);
  connection.setState({ ...connection.getState(), links: [OTHER_LINK, RENDERER_LINK] });
  expect(remote.volume.state.getState().status).toBeNull();
});

it("counts both of two quick presses of Mute", async () => {
  const { remote, player } = await createVolumeFixture();
  player.getReply = () => ({ delayMs: 500 });
  await Promise.all([remote.pressKey("MUTE"), remote.pressKey("MUTE"), vi.runAllTimersAsync()]);
  expect(player.volume.isMuted).toBe(false);
});
