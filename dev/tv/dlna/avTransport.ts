import { formatUpnpTime, parseUpnpTime } from "../../../src/tv/dlna/time";
import type { SimulatedPlayback, SimulatedTv } from "../types";
import { ActionFault, type ActionHandlers } from "./actions";
import { checkSeekFlags, readMediaMetadata } from "./metadata";
import type { DlnaQuirks } from "./quirks";

function getTransportState({ state, media }: SimulatedPlayback, quirks: DlnaQuirks): string {
  switch (state) {
    case "idle":
      return "NO_MEDIA_PRESENT";
    case "ready":
      return quirks.isStuckAtStart ? "PLAYING" : "STOPPED";
    case "playing":
      return media?.kind === "photo" && quirks.reportsPhotoAsStopped ? "STOPPED" : "PLAYING";
    case "paused":
      return "PAUSED_PLAYBACK";
    case "ended":
      return quirks.endState ?? "STOPPED";
    case "failed":
      return "STOPPED";
  }
}

function getPositionInfo(
  playback: SimulatedPlayback,
  ignoredUrl: string | null,
  quirks: DlnaQuirks,
) {
  const hidesUri = playback.media?.kind === "photo" && quirks.needsSecondPlayForPhoto;
  const hasResetTimes = playback.state === "ended" && quirks.endState !== "PLAYING";
  const formatTime = (timeMs: number) => {
    const reportedMs = hasResetTimes ? 0 : Math.round(timeMs);
    const fraction = String(reportedMs % 1000).padStart(3, "0");
    return quirks.reportedTime ?? `${formatUpnpTime(reportedMs)}.${fraction}`;
  };
  return {
    Track: playback.media ? 1 : 0,
    TrackDuration: formatTime(playback.durationMs ?? 0),
    TrackURI: hidesUri ? "" : (ignoredUrl ?? playback.media?.url ?? ""),
    RelTime: formatTime(playback.positionMs),
    AbsTime: "NOT_IMPLEMENTED",
  };
}

export function createAvTransportActions(tv: SimulatedTv, quirks: DlnaQuirks): ActionHandlers {
  const { player } = tv;
  let transitionEndsAt = 0;
  let ignoredUrl: string | null = null;
  let isSeekable = true;
  let photoPlayCount = 0;

  const isTransitioning = () => Date.now() < transitionEndsAt;
  const getState = () => player.getPlayback().state;

  return {
    async SetAVTransportURI({ currenturi: url = "", currenturimetadata: metadata = "" }) {
      if (isTransitioning()) throw new ActionFault(701);
      if (quirks.loadBeforeStop && getState() !== "idle") {
        if (quirks.loadBeforeStop === "ignored") return;
        throw new ActionFault(quirks.loadBeforeStop);
      }
      ignoredUrl = quirks.ignoresLoadWhilePaused && getState() === "paused" ? url : null;
      if (ignoredUrl) return;
      const media = readMediaMetadata(url, metadata);
      if (metadata && quirks.acceptedMimeTypes?.includes(media.mimeType) === false) {
        throw new ActionFault(714);
      }
      try {
        isSeekable = !quirks.requiresSeekFlag || (await checkSeekFlags(tv, url, metadata));
        await player.load(media);
      } catch {
        throw new ActionFault(716);
      }
      transitionEndsAt = Date.now() + (quirks.loadDurationMs ?? 0);
      if (quirks.playsOnLoad) player.play();
    },

    Play() {
      const { state, media } = player.getPlayback();
      const hasStartedOnLoad = quirks.playsOnLoad && state === "playing";
      if (!media || isTransitioning() || hasStartedOnLoad) throw new ActionFault(701);
      if (media.kind === "photo") photoPlayCount++;
      const isFirstPhotoPlay = media.kind === "photo" && photoPlayCount === 1;
      if (quirks.isStuckAtStart || (quirks.needsSecondPlayForPhoto && isFirstPhotoPlay)) return;
      player.play();
    },

    Pause() {
      if (getState() !== "playing" && getState() !== "paused") throw new ActionFault(701);
      player.pause();
    },

    Seek({ unit, target = "" }) {
      if (unit !== "REL_TIME" || !isSeekable) throw new ActionFault(710);
      const positionMs = parseUpnpTime(target);
      if (positionMs === null) throw new ActionFault(711);
      player.seek(positionMs);
    },

    Stop() {
      if (quirks.rejectsIdleStop && getState() === "idle") throw new ActionFault(701);
      transitionEndsAt = Date.now() + (quirks.stopDurationMs ?? 0);
      player.stop();
    },

    GetPositionInfo: () => getPositionInfo(player.getPlayback(), ignoredUrl, quirks),

    GetTransportInfo: () => ({
      CurrentTransportState: isTransitioning()
        ? "TRANSITIONING"
        : getTransportState(player.getPlayback(), quirks),
      CurrentTransportStatus: getState() === "failed" ? "ERROR_OCCURRED" : "OK",
      CurrentSpeed: 1,
    }),
  };
}
