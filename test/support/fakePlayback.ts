import { sleep } from "../../src/shared/async";
import type { DeviceGateway } from "../../src/tv/deviceGateway";
import { TvError, type TvErrorCode } from "../../src/tv/errors";
import type { TransportStatus, TvMedia, VolumeStatus } from "../../src/tv/types";

const POSITION_STEP_MS = 1_000;

export type PlaybackMethod =
  | "setMedia"
  | "play"
  | "pause"
  | "seek"
  | "stop"
  | "position"
  | "getVolume"
  | "setVolume"
  | "setMuted";

interface PlaybackCall {
  method: PlaybackMethod;
  discoveryKey: string;
  media?: TvMedia;
  positionMs?: number;
}

export interface ScriptedReply {
  delayMs?: number;
  /** Rejects the call, which then has no effect. */
  errorCode?: TvErrorCode;
  /** Accepts the call without applying it. */
  isIgnored?: boolean;
}

/** The test's side of the fake: what the TV reports, what it received and how it replies. */
export interface FakePlayer {
  status: TransportStatus;
  volume: VolumeStatus;
  calls: PlaybackCall[];
  /** While true, polls do not advance the position. */
  isFrozen: boolean;
  getReply(call: PlaybackCall): ScriptedReply | undefined;
}

/** The playback half of the scripted DeviceGateway. The position advances 1 s per poll. */
export function createFakePlayback(): Pick<DeviceGateway, PlaybackMethod> & { player: FakePlayer } {
  const player: FakePlayer = {
    status: { state: "stopped", positionMs: 0, durationMs: null, url: null },
    volume: { level: 20, maxLevel: 100, isMuted: false, isFixed: false },
    calls: [],
    isFrozen: false,
    getReply: () => undefined,
  };

  async function handleCall(call: PlaybackCall, applyCall?: () => void) {
    player.calls.push(call);
    const { delayMs, errorCode, isIgnored } = player.getReply(call) ?? {};
    if (!errorCode && !isIgnored) applyCall?.();
    // Read before the delay, so that a late reply carries the state at the time of the request.
    const { status, volume } = player;
    if (delayMs) await sleep(delayMs);
    if (errorCode) throw new TvError(errorCode, `Scripted failure of ${call.method}`);
    return { status, volume };
  }

  async function changeStatus(call: PlaybackCall, changes: Partial<TransportStatus>) {
    await handleCall(call, () => (player.status = { ...player.status, ...changes }));
  }

  async function changeVolume(call: PlaybackCall, changes: Partial<VolumeStatus>) {
    await handleCall(call, () => (player.volume = { ...player.volume, ...changes }));
  }

  function advancePosition() {
    const { state, positionMs, durationMs } = player.status;
    if (state !== "playing" || positionMs === null || player.isFrozen) return;
    const nextPositionMs = positionMs + POSITION_STEP_MS;
    player.status =
      durationMs !== null && nextPositionMs >= durationMs
        ? { ...player.status, state: "stopped", positionMs: 0 }
        : { ...player.status, positionMs: nextPositionMs };
  }

  return {
    player,
    setMedia: (discoveryKey, media) =>
      changeStatus(
        { method: "setMedia", discoveryKey, media },
        { state: "stopped", positionMs: 0, durationMs: media.durationMs, url: media.url },
      ),
    play: (discoveryKey) => changeStatus({ method: "play", discoveryKey }, { state: "playing" }),
    pause: (discoveryKey) => changeStatus({ method: "pause", discoveryKey }, { state: "paused" }),
    seek: (discoveryKey, positionMs) =>
      changeStatus({ method: "seek", discoveryKey, positionMs }, { positionMs }),
    stop: (discoveryKey) =>
      changeStatus({ method: "stop", discoveryKey }, { state: "stopped", positionMs: 0 }),
    position: async (discoveryKey) =>
      (await handleCall({ method: "position", discoveryKey }, advancePosition)).status,
    getVolume: async (discoveryKey) =>
      (await handleCall({ method: "getVolume", discoveryKey })).volume,
    setVolume: (discoveryKey, level) =>
      changeVolume({ method: "setVolume", discoveryKey }, { level }),
    setMuted: (discoveryKey, isMuted) =>
      changeVolume({ method: "setMuted", discoveryKey }, { isMuted }),
  };
}
