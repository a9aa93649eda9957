import { describe, expect, it } from "vitest";

import {
  reduceSession,
  type SessionAction,
} from "../../src/features/casting/engine/sessionReducer";
import type { ActiveSession } from "../../src/features/casting/types";
import { createVideo } from "./harness";

const starting: ActiveSession = {
  id: "session",
  deviceId: "device",
  tvName: "Living room TV",
  kind: "video",
  items: [createVideo("first"), createVideo("second", { durationMs: 90_000 })],
  currentIndex: 0,
  autoAdvance: true,
  positionMs: 0,
  durationMs: 60_000,
  status: "starting",
  loadStage: "loading",
  startedAt: 0,
  endedAt: null,
  errorCode: null,
};
const fail: SessionAction = { type: "failed", errorCode: "tvUnreachable" };
const end: SessionAction = { type: "ended", endedAt: 1 };
const playing = reduceSession(starting, { type: "playing" });
const sessions = {
  starting,
  playing,
  paused: reduceSession(playing, { type: "paused" }),
  error: reduceSession(playing, fail),
  stopped: reduceSession(playing, end),
};

describe("reduceSession", () => {
  it.each([
    ["starting", "playing", { type: "playing" }],
    ["starting", "error", fail],
    ["starting", "stopped", end],
    ["playing", "paused", { type: "paused" }],
    ["playing", "error", fail],
    ["playing", "stopped", end],
    ["paused", "playing", { type: "playing" }],
    ["paused", "error", fail],
    ["paused", "stopped", end],
    ["error", "starting", { type: "retried" }],
  ] as const)("moves from %s to %s", (status, expectedStatus, action) => {
    expect(reduceSession(sessions[status], action).status).toBe(expectedStatus);
  });

  it.each([
    ["paused", "starting"],
    ["playing", "error"],
    ["paused", "error"],
    ["retried", "playing"],
    ["playing", "stopped"],
    ["retried", "stopped"],
  ] as const)("ignores the action %s in the status %s", (type, status) => {
    expect(reduceSession(sessions[status], { type })).toBe(sessions[status]);
  });

  it("keeps the status while another item loads", () => {
    const session = reduceSession(playing, { type: "itemSelected", index: 1, positionMs: 7_000 });
    expect(session).toMatchObject({
      status: "playing",
      loadStage: "loading",
      currentIndex: 1,
      positionMs: 7_000,
      durationMs: 90_000,
    });
  });

  it("keeps the error of a session that is closed in the error state", () => {
    const session = reduceSession(sessions.error, end);
    expect(session).toMatchObject({ status: "error", errorCode: "tvUnreachable", endedAt: 1 });
  });

  it("replaces a connection error with the loss of Wi-Fi that explains it", () => {
    const session = reduceSession(sessions.error, { type: "failed", errorCode: "wifiLost" });
    expect(session.errorCode).toBe("wifiLost");
  });

  it("keeps an error about the file when Wi-Fi is lost afterwards", () => {
    const session = reduceSession(playing, { type: "failed", errorCode: "fileMissing" });
    expect(reduceSession(session, { type: "failed", errorCode: "wifiLost" })).toBe(session);
  });

  it("limits the position to the duration", () => {
    const session = reduceSession(playing, { type: "progressed", positionMs: 61_000 });
    expect(session.positionMs).toBe(60_000);
  });

  it("returns the same object when the position has not changed", () => {
    expect(reduceSession(playing, { type: "progressed", positionMs: 0 })).toBe(playing);
  });
});
