import { isTvError, TvError } from "../errors";
import type { MediaControl } from "../protocol";
import type { TransportStatus, TvMedia } from "../types";
import { CAST_MEDIA_SUPPORT, createLoadRequest } from "./loadRequest";
import type { MediaTracker } from "./mediaTracker";
import type { CastApplication } from "./payloads";
import { findPlayer, hasOtherApplication, launchPlayer } from "./player";
import type { CastRequest, CastSession } from "./session";
import { createEmptyStatus, createItemStatus } from "./transportStatus";

/** A receiver answers LOAD only after it has buffered the start of the media. */
const LOAD_TIMEOUT_MS = 30_000;

/** The item that this link loaded, or the first one that it found playing. */
interface ControlledItem {
  sessionId: string;
  mediaSessionId: number | undefined;
  url: string | undefined;
  isPhoto: boolean;
}

export function createMediaControl(
  getSession: () => Promise<CastSession>,
  tracker: MediaTracker,
): MediaControl {
  let controlledItem: ControlledItem | null = null;
  let pendingMedia: TvMedia | null = null;
  let isAutoplaying = false;

  function isTakenOver(player: CastApplication): boolean {
    if (!controlledItem) return false;
    if (player.sessionId !== controlledItem.sessionId) return true;
    const item = tracker.getLatestItem(player.transportId);
    return (
      item !== null &&
      item.mediaSessionId !== controlledItem.mediaSessionId &&
      item.media.contentId !== controlledItem.url
    );
  }

  async function load(media: TvMedia): Promise<void> {
    pendingMedia = media;
    try {
      const session = await getSession();
      const { sessionId, transportId } = await launchPlayer(session);
      if (pendingMedia !== media) {
        // A `stop` during the launch found no player to close.
        const isStopped = pendingMedia === null && controlledItem === null;
        if (isStopped) await session.requestReceiver({ type: "STOP", sessionId });
        throw new TvError("commandRejected", "Cast LOAD was superseded during the launch");
      }
      // From here the player is ours, so `stop` closes it even if the LOAD fails.
      controlledItem = null;
      const request = createLoadRequest(media, sessionId);
      await session.requestMedia(transportId, request, LOAD_TIMEOUT_MS);

      const mediaSessionId = tracker.getLatestItem(transportId)?.mediaSessionId;
      controlledItem = {
        sessionId,
        mediaSessionId,
        url: media.url,
        isPhoto: media.kind === "photo",
      };
      isAutoplaying = request.autoplay;
    } finally {
      if (pendingMedia === media) pendingMedia = null;
    }
  }

  async function readPlayerStatus(session: CastSession, player: CastApplication) {
    const statuses = await session.requestMedia(player.transportId, { type: "GET_STATUS" });
    if (pendingMedia) return createEmptyStatus("loading");
    if (isTakenOver(player)) return createEmptyStatus("takenOver");

    const item = tracker.getLatestItem(player.transportId);
    // Without an entry or a recorded ending, the item ended while the connection was down.
    if (!item || (statuses.length === 0 && !item.idleReason)) return createEmptyStatus("stopped");

    controlledItem ??= {
      sessionId: player.sessionId,
      mediaSessionId: item.mediaSessionId,
      url: item.media.contentId,
      isPhoto: false,
    };
    return createItemStatus(item, controlledItem.isPhoto);
  }

  async function getStatus(): Promise<TransportStatus> {
    const session = await getSession();
    const player = findPlayer(await session.requestReceiver({ type: "GET_STATUS" }));
    try {
      if (player) return await readPlayerStatus(session, player);
    } catch (error) {
      // The player closed between the two requests.
      if (!isTvError(error, "commandRejected")) throw error;
      if (findPlayer(await session.requestReceiver({ type: "GET_STATUS" }))) throw error;
    }

    if (pendingMedia) return createEmptyStatus("loading");
    if (!controlledItem) return createEmptyStatus("stopped");
    const isReplaced = hasOtherApplication(session.getReceiverStatus());
    return createEmptyStatus(isReplaced ? "takenOver" : "playerClosed");
  }

  async function sendCommand(command: CastRequest): Promise<void> {
    isAutoplaying = false;
    if (!controlledItem) await getStatus();

    const session = await getSession();
    const player = findPlayer(session.getReceiverStatus());
    const item = player && !isTakenOver(player) && tracker.getLatestItem(player.transportId);
    if (!item) throw new TvError("commandRejected", `Cast ${command.type} has no media to control`);
    const { mediaSessionId } = item;
    await session.requestMedia(player.transportId, { ...command, mediaSessionId });
  }

  return {
    support: CAST_MEDIA_SUPPORT,
    load,
    getStatus,
    async play() {
      const isRedundant = isAutoplaying || controlledItem?.isPhoto;
      isAutoplaying = false;
      if (!isRedundant) await sendCommand({ type: "PLAY" });
    },
    pause: () => sendCommand({ type: "PAUSE" }),
    seek: (positionMs) => sendCommand({ type: "SEEK", currentTime: positionMs / 1000 }),

    /** Closes the player, because a media STOP would leave its empty screen on the TV. */
    async stop() {
      pendingMedia = null;
      const { state } = await getStatus();
      if (state === "takenOver") return;

      const session = await getSession();
      const player = findPlayer(session.getReceiverStatus());
      if (player) await session.requestReceiver({ type: "STOP", sessionId: player.sessionId });
      controlledItem = null;
    },
  };
}
