import type { Agent } from "node:http";

import { createEmitter } from "../../src/shared/emitter";
import { fetchBytes, fetchVideoDurationMs, openLiveStream, type FetchContext } from "./mediaFetch";
import type { SimulatedMedia, SimulatedPlayback, SimulatedPlayer } from "./types";

const IDLE_PLAYBACK: SimulatedPlayback = {
  state: "idle",
  media: null,
  positionMs: 0,
  durationMs: null,
};

export function createSimulatedPlayer(agent: Agent): SimulatedPlayer {
  const changes = createEmitter<SimulatedPlayback>();
  const receivedData = createEmitter<{ media: SimulatedMedia; data: Uint8Array }>();
  /** The playback as it was at `updatedAt`. */
  let playback = IDLE_PLAYBACK;
  let updatedAt = Date.now();
  let endTimer: NodeJS.Timeout | undefined;
  let fetchController = new AbortController();

  const isClockRunning = () => playback.state === "playing" && playback.media?.kind !== "photo";

  function getPlayback(): SimulatedPlayback {
    if (!isClockRunning()) return playback;
    const positionMs = playback.positionMs + Date.now() - updatedAt;
    const endMs = playback.durationMs ?? Infinity;
    if (positionMs >= endMs) return { ...playback, state: "ended", positionMs: endMs };
    return { ...playback, positionMs };
  }

  function updatePlayback(update: Partial<SimulatedPlayback>) {
    playback = { ...getPlayback(), ...update };
    updatedAt = Date.now();
    clearTimeout(endTimer);
    const { durationMs, positionMs } = playback;
    if (isClockRunning() && durationMs !== null) {
      const endPlayback = () => updatePlayback({ state: "ended", positionMs: durationMs });
      endTimer = setTimeout(endPlayback, durationMs - positionMs);
    }
    changes.emit(playback);
  }

  async function followLiveStream(
    media: SimulatedMedia,
    stream: AsyncIterable<Uint8Array>,
    signal: AbortSignal,
  ) {
    try {
      for await (const data of stream) receivedData.emit({ media, data });
    } catch {
      // A live stream has no length, so a dropped connection is its normal end.
    }
    if (!signal.aborted) updatePlayback({ state: "ended" });
  }

  /** Resolves with the duration in milliseconds, which only a video has. */
  async function openMedia(media: SimulatedMedia, context: FetchContext): Promise<number | null> {
    switch (media.kind) {
      case "video":
        return (await fetchVideoDurationMs(media.url, context)) ?? media.durationMs;
      case "photo":
        receivedData.emit({ media, data: await fetchBytes(media.url, context) });
        return null;
      case "live":
        void followLiveStream(media, await openLiveStream(media, context), context.signal);
        return null;
    }
  }

  return {
    subscribe: changes.subscribe,
    receivedData,
    getPlayback,

    async load(media) {
      fetchController.abort();
      fetchController = new AbortController();
      const { signal } = fetchController;
      try {
        const durationMs = await openMedia(media, { agent, signal });
        signal.throwIfAborted();
        updatePlayback({ state: "ready", media, positionMs: 0, durationMs });
      } catch (error) {
        if (!signal.aborted) updatePlayback({ ...IDLE_PLAYBACK, state: "failed", media });
        throw error;
      }
    },

    play() {
      const { state, media } = getPlayback();
      if (state === "ready" || state === "paused") updatePlayback({ state: "playing" });
      if (state === "ended" && media?.kind === "video")
        updatePlayback({ state: "playing", positionMs: 0 });
    },

    pause() {
      if (getPlayback().state === "playing") updatePlayback({ state: "paused" });
    },

    seek(positionMs) {
      const { media, durationMs } = getPlayback();
      if (media?.kind !== "video") return;
      updatePlayback({ positionMs: Math.min(Math.max(positionMs, 0), durationMs ?? Infinity) });
    },

    stop() {
      fetchController.abort();
      if (playback.state !== "idle") updatePlayback(IDLE_PLAYBACK);
    },

    fail() {
      fetchController.abort();
      if (playback.state !== "idle") updatePlayback({ state: "failed" });
    },
  };
}
