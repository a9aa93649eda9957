import { describe, expect, test } from "vitest";

import { nodeCrypto } from "../../../dev/network/nodeCrypto";
import { createDeviceGateway } from "../../../src/tv/createDeviceGateway";
import { expectTvError } from "../socket/support/testBed";
import { advanceClock, suspendApp } from "../socket/support/time";
import { createCastBed, type CastBed } from "./castBed";

async function loadFromOtherSender({ network, device, discoveryKey, createMedia }: CastBed) {
  const otherGateway = createDeviceGateway({ network: network.phone, crypto: nodeCrypto });
  await otherGateway.connect(device, null);
  await otherGateway.setMedia(discoveryKey, createMedia("other.mp4"));
  await otherGateway.disconnect(discoveryKey);
}

async function relaunchFromOtherSender(bed: CastBed) {
  bed.simulator.closePlayer();
  await loadFromOtherSender(bed);
}

describe.each<[string, (bed: CastBed) => unknown]>([
  ["another application", (bed) => bed.simulator.launchOtherApp()],
  ["another sender in the same player", loadFromOtherSender],
  ["another sender in a new player", relaunchFromOtherSender],
])("takeover by %s", (_name, takeOver) => {
  test("is reported as takenOver", async () => {
    const bed = await createCastBed();
    await bed.playMedia();
    await takeOver(bed);
    expect((await bed.getStatus()).state).toBe("takenOver");
  });

  test("is noticed when it happened while the app was suspended", async () => {
    const bed = await createCastBed();
    await bed.playMedia();
    bed.sockets.silenceConnections();
    await takeOver(bed);
    suspendApp(60_000);
    expect((await bed.getStatus()).state).toBe("takenOver");
  });

  test("keeps stop and pause from reaching the other person's media", async () => {
    const bed = await createCastBed();
    await bed.playMedia();
    await takeOver(bed);
    const commandCount = bed.commands.length;
    await bed.gateway.stop(bed.discoveryKey);
    await expectTvError(bed.gateway.pause(bed.discoveryKey), "commandRejected");
    expect(bed.commands).toHaveLength(commandCount);
  });
});

describe("a player that closes while paused at 47:10", () => {
  const positionMs = (47 * 60 + 10) * 1000;

  async function createPausedBed() {
    const bed = await createCastBed();
    await bed.playMedia("video.mp4", { startPositionMs: positionMs });
    await bed.gateway.pause(bed.discoveryKey);
    return bed;
  }

  test("is reported as playerClosed", async () => {
    const { simulator, getStatus } = await createPausedBed();
    simulator.closePlayer();
    expect((await getStatus()).state).toBe("playerClosed");
  });

  test("is reported as playerClosed when it closes in the middle of a poll", async () => {
    const { simulator, getStatus } = await createPausedBed();
    let requestCount = 0;
    simulator.requests.subscribe(() => {
      if (++requestCount === 2) simulator.closePlayer();
    });
    expect((await getStatus()).state).toBe("playerClosed");
  });

  test("resumes there with a new load and no seek", async () => {
    const { simulator, playMedia, getStatus, getCommandTypes } = await createPausedBed();
    simulator.closePlayer();
    await playMedia("video.mp4", { startPositionMs: positionMs });
    expect(await getStatus()).toMatchObject({ state: "playing", positionMs });
    expect(getCommandTypes()).not.toContain("SEEK");
  });
});

describe("endings", () => {
  test("keeps reporting finished, although the receiver announces it only once", async () => {
    const { playMedia, getStatus } = await createCastBed();
    await playMedia("short.mp4", { durationMs: 1_000 });
    await advanceClock(2_000);
    expect([(await getStatus()).state, (await getStatus()).state]).toEqual([
      "finished",
      "finished",
    ]);
  });

  test("reports a decoder error as failed", async () => {
    const { tv, playMedia, getStatus } = await createCastBed();
    await playMedia();
    tv.player.fail();
    expect((await getStatus()).state).toBe("failed");
  });

  test("reports stopped when the ending was announced while the link was down", async () => {
    const { tv, playMedia, getStatus } = await createCastBed();
    await playMedia("short.mp4", { durationMs: 1_000 });
    tv.host.setReachable(false);
    await advanceClock(2_000);
    tv.host.setReachable(true);
    expect((await getStatus()).state).toBe("stopped");
  });
});

describe("connection", () => {
  test("cut at 2:00 and back at 4:00, it shows 4:00 and sends no load or seek", async () => {
    const { tv, playMedia, getStatus, getCommandTypes } = await createCastBed();
    await playMedia();
    await advanceClock(120_000);
    tv.host.setReachable(false);
    await advanceClock(120_000);
    tv.host.setReachable(true);
    expect(await getStatus()).toMatchObject({ state: "playing", positionMs: 240_000 });
    expect(getCommandTypes()).toEqual(["LAUNCH", "LOAD"]);
  });

  test("survives 60 s without a request", async () => {
    const { sockets, getStatus } = await createCastBed();
    await advanceClock(60_000);
    await getStatus();
    expect(sockets.getConnectionCount()).toBe(1);
  });

  test("is replaced after one unanswered poll, before the session counts three misses", async () => {
    const { sockets, playMedia, getStatus } = await createCastBed();
    await playMedia();
    sockets.silenceConnections();
    const rejection = expectTvError(getStatus(), "unreachable");
    await advanceClock(5_000);
    await rejection;
    expect((await getStatus()).state).toBe("playing");
  });
});

test("reports a fixed volume and sends no level to it", async () => {
  const { gateway, discoveryKey, commands } = await createCastBed({ hasFixedVolume: true });
  expect((await gateway.getVolume(discoveryKey)).isFixed).toBe(true);
  await expectTvError(gateway.setVolume(discoveryKey, 5), "unsupported");
  expect(commands).toEqual([]);
});
