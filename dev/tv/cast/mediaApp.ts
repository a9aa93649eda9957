import type { MediaKind } from "../../../src/tv/types";
import type { SimulatedMedia, SimulatedPlayback, SimulatedPlayer } from "../types";
import type { ReceiverReply, SenderRequest } from "./requests";

const COMMANDS_PAUSE_AND_SEEK = 3;

const IDLE_REASONS: Partial<Record<SimulatedPlayback["state"], string>> = {
  idle: "CANCELLED",
  ended: "FINISHED",
  failed: "ERROR",
};

interface MediaAppOptions {
  player: SimulatedPlayer;
  omitsMediaAfterLoad: boolean;
  /** Sends an unsolicited status to every sender that has connected to the application. */
  broadcast(reply: ReceiverReply): void;
  /** Another protocol of the same TV has taken the player. */
  onPlayerLost(): void;
}

export interface MediaApp {
  handleRequest(request: SenderRequest): Promise<ReceiverReply>;
  close(): void;
}

function createMedia(media: NonNullable<SenderRequest["media"]>): SimulatedMedia {
  const { contentId: url, contentType: mimeType, streamType, duration, metadata } = media;
  const fileKind: MediaKind = mimeType.startsWith("image/") ? "photo" : "video";
  const kind = streamType === "LIVE" ? "live" : fileKind;
  return {
    kind,
    url,
    mimeType,
    title: metadata?.title ?? "",
    durationMs: duration ? duration * 1000 : null,
  };
}

/** The Default Media Receiver. */
export function createMediaApp(options: MediaAppOptions): MediaApp {
  const { player, broadcast } = options;
  let mediaSessionId = 0;
  /** Null when idle. As on a real receiver, an ending is broadcast once and then forgotten. */
  let item: { media: SimulatedMedia; isLoaded: boolean } | null = null;

  function createStatus(entry?: object): ReceiverReply {
    return { type: "MEDIA_STATUS", status: entry ? [{ mediaSessionId, ...entry }] : [] };
  }

  function getStatus(includesMedia: boolean): ReceiverReply {
    if (!item) return createStatus();
    if (!item.isLoaded) return createStatus({ playerState: "IDLE" });
    const { state, positionMs, durationMs } = player.getPlayback();
    const { url: contentId, mimeType: contentType } = item.media;
    const duration = durationMs === null ? null : durationMs / 1000;
    return createStatus({
      playerState: state === "ready" || state === "paused" ? "PAUSED" : "PLAYING",
      currentTime: positionMs / 1000,
      supportedMediaCommands: COMMANDS_PAUSE_AND_SEEK,
      media: includesMedia ? { contentId, contentType, duration } : undefined,
    });
  }

  function endItem(idleReason: string): void {
    if (item) broadcast(createStatus({ playerState: "IDLE", idleReason, currentTime: 0 }));
    item = null;
  }

  async function loadMedia(request: SenderRequest): Promise<ReceiverReply> {
    if (!request.media) return { type: "INVALID_REQUEST", reason: "INVALID_PARAMS" };
    endItem("INTERRUPTED");
    mediaSessionId += 1;
    const loadingItem = { media: createMedia(request.media), isLoaded: false };
    item = loadingItem;

    const [result] = await Promise.allSettled([player.load(loadingItem.media)]);
    if (item !== loadingItem) return { type: "LOAD_CANCELLED" };
    if (result.status === "rejected") {
      endItem("ERROR");
      return { type: "LOAD_FAILED", detailedErrorCode: 104 };
    }

    loadingItem.isLoaded = true;
    if (request.currentTime) player.seek(request.currentTime * 1000);
    if (request.autoplay !== false) player.play();
    return getStatus(true);
  }

  function controlPlayback(request: SenderRequest): ReceiverReply {
    if (!item?.isLoaded) return { type: "INVALID_PLAYER_STATE" };
    if (request.mediaSessionId !== mediaSessionId) {
      return { type: "INVALID_REQUEST", reason: "INVALID_MEDIA_SESSION_ID" };
    }

    if (request.type === "PLAY") player.play();
    else if (request.type === "PAUSE") player.pause();
    else if (request.type === "STOP") player.stop();
    else if (request.type === "SEEK") player.seek((request.currentTime ?? 0) * 1000);
    else return { type: "INVALID_REQUEST", reason: "INVALID_COMMAND" };

    if (request.resumeState === "PLAYBACK_START") player.play();
    return getStatus(false);
  }

  const unsubscribe = player.subscribe(({ state, media }) => {
    if (!item?.isLoaded) return;
    if (media && media !== item.media) {
      item = null;
      return options.onPlayerLost();
    }
    const idleReason = IDLE_REASONS[state];
    if (idleReason) endItem(idleReason);
    else broadcast(getStatus(false));
  });

  return {
    async handleRequest(request) {
      if (request.type === "GET_STATUS") return getStatus(!options.omitsMediaAfterLoad);
      return request.type === "LOAD" ? loadMedia(request) : controlPlayback(request);
    },
    close() {
      unsubscribe();
      const isShowingOurEnding = ["ended", "failed"].includes(player.getPlayback().state);
      if (item || isShowingOurEnding) player.stop();
      item = null;
    },
  };
}
