import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { encodeCastFrame, NAMESPACES } from "../../../src/tv/cast/framing";
import { createMediaTracker } from "../../../src/tv/cast/mediaTracker";
import { parseCastPayload } from "../../../src/tv/cast/payloads";
import { createItemStatus } from "../../../src/tv/cast/transportStatus";
import { createVolumeStatus } from "../../../src/tv/cast/volumeControl";
import {
  createMangledArbitrary,
  createMangledJsonArbitrary,
  PROPERTY_OPTIONS,
} from "../socket/support/streams";

const MEDIA_ENTRY = {
  mediaSessionId: 1,
  playerState: "PLAYING",
  currentTime: 12.3456,
  media: { contentId: "http://127.0.0.1/a.mp4", duration: 60.5 },
};

function readItemStatus(entryJson: string) {
  const payload = parseCastPayload(`{"type":"MEDIA_STATUS","status":[${entryJson}]}`);
  const item = payload?.type === "MEDIA_STATUS" ? payload.status[0] : undefined;
  return item && createItemStatus(item, false);
}

function readVolumeStatus(volumeJson: string) {
  const payload = parseCastPayload(`{"type":"RECEIVER_STATUS","status":{"volume":${volumeJson}}}`);
  if (payload?.type !== "RECEIVER_STATUS") throw new Error("Expected a RECEIVER_STATUS");
  return createVolumeStatus(payload.status);
}

test("a PING equals the frame that castv2 and pychromecast send", () => {
  const frame = encodeCastFrame({
    sourceId: "sender-0",
    destinationId: "receiver-0",
    namespace: NAMESPACES.heartbeat,
    payloadText: '{"type":"PING"}',
  });
  expect(Buffer.from(frame).toString("hex")).toBe(
    "000000540800120873656e6465722d301a0a72656365697665722d30222775726e3a782d636173743a636f6d2e" +
      "676f6f676c652e636173742e74702e6865617274626561742800320f7b2274797065223a2250494e47227d",
  );
});

describe("media status", () => {
  test.each([
    ["BUFFERING", undefined, "loading"],
    ["IDLE", undefined, "loading"],
    ["PLAYING", "INTERRUPTED", "playing"],
    ["PAUSED", undefined, "paused"],
    ["IDLE", "FINISHED", "finished"],
    ["IDLE", "CANCELLED", "stopped"],
    ["IDLE", "ERROR", "failed"],
    ["IDLE", "INTERRUPTED", "takenOver"],
  ])("%s with idleReason %s is %s", (playerState, idleReason, expectedState) => {
    const entry = { ...MEDIA_ENTRY, playerState, idleReason };
    expect(readItemStatus(JSON.stringify(entry))?.state).toBe(expectedState);
  });

  test.each([null, -1, 0])("a live stream's duration of %s is unknown", (duration) => {
    const status = readItemStatus(JSON.stringify({ ...MEDIA_ENTRY, media: { duration } }));
    expect(status).toMatchObject({ positionMs: 12_346, durationMs: null });
  });

  test("numbers may be strings, and keywords may be in any case", () => {
    const entry = { mediaSessionId: "1", playerState: "Paused", currentTime: "2.5" };
    const expected = { state: "paused", positionMs: 2_500 };
    expect(readItemStatus(JSON.stringify(entry))).toMatchObject(expected);
  });

  test("a late ending of the previous item does not replace the current one", () => {
    const tracker = createMediaTracker();
    tracker.recordStatus("player", { ...MEDIA_ENTRY, mediaSessionId: 2 });
    tracker.recordStatus("player", { ...MEDIA_ENTRY, playerState: "IDLE" });
    expect(tracker.getLatestItem("player")?.mediaSessionId).toBe(2);
  });

  test("times are null or non-negative integers whatever the receiver sends", () => {
    const property = fc.property(createMangledJsonArbitrary(MEDIA_ENTRY), (json) => {
      const status = readItemStatus(json);
      for (const timeMs of [status?.positionMs ?? 0, status?.durationMs ?? 0]) {
        expect(Number.isInteger(timeMs) && timeMs >= 0).toBe(true);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("damaged JSON never throws", () => {
    const bytesArbitrary = createMangledArbitrary(Buffer.from(JSON.stringify(MEDIA_ENTRY)));
    const property = fc.property(bytesArbitrary, (bytes) => {
      expect(() => readItemStatus(bytes.toString())).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("volume", () => {
  test.each([
    [{ level: 0.4000000059604645, stepInterval: 0.05000000074505806 }, 8, 20],
    [{ level: 0.4, stepInterval: 0.03333333507180214 }, 12, 30],
    [{ level: 0.5 }, 10, 20],
  ])("%o is step %i of %i", (volume, level, maxLevel) => {
    expect(readVolumeStatus(JSON.stringify(volume))).toMatchObject({ level, maxLevel });
  });

  test("the level stays within its range whatever the receiver sends", () => {
    const volume = { level: 0.5, muted: false, stepInterval: 0.05, controlType: "master" };
    const property = fc.property(createMangledJsonArbitrary(volume), (json) => {
      const { level, maxLevel } = readVolumeStatus(json);
      expect(Number.isInteger(level) && level >= 0 && level <= maxLevel).toBe(true);
      expect(maxLevel).toBeLessThanOrEqual(100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
