import { i18n } from "../../i18n/instance";
import type { SessionControls, SessionDriver } from "../casting/sessionDriver";
import type { ActiveSession } from "../casting/types";
import type { MirrorQuality } from "../settings/types";
import { startScreenStream } from "./screenStream";
import type { MirrorServices } from "./services";

function getNotification({ tvName }: ActiveSession) {
  return {
    title: i18n.t("mirror.notification.title", { tvName }),
    description: i18n.t("mirror.notification.description"),
  };
}

export function createMirrorDriver(
  controls: SessionControls,
  services: MirrorServices,
  quality: MirrorQuality,
): SessionDriver {
  let isRequestedByTv = false;

  return {
    getNotification,

    async prepareMedia(request) {
      isRequestedByTv = false;
      const url = await startScreenStream(request, {
        ...services,
        quality,
        notification: {
          ...getNotification(request.session),
          channelName: i18n.t("mirror.notification.channelName"),
          stopLabel: i18n.t("common.stop"),
        },
        onRequestedByTv() {
          isRequestedByTv = true;
        },
      });
      return {
        kind: "live",
        url,
        mimeType: request.link.media.liveFormat.mimeType,
        title: i18n.t("mirror.streamTitle"),
        durationMs: null,
        sizeBytes: null,
        startPositionMs: 0,
      };
    },

    onStatus({ state }) {
      const hasStarted = controls.getSession().status !== "starting";
      switch (state) {
        case "playing":
          // Some TVs report "playing" for a URL that they cannot reach, and a live stream need not
          // have a position that advances, so the TV's request is the evidence.
          if (isRequestedByTv) controls.dispatch({ type: "playing" });
          break;
        case "paused":
          if (hasStarted) controls.dispatch({ type: "paused" });
          break;
        case "stopped":
        case "finished":
        case "playerClosed":
          if (hasStarted) controls.end("stoppedOnTv");
          break;
        case "failed":
          controls.fail("mediaRejected");
          break;
      }
    },

    async release() {
      await Promise.all([services.screenCapture.stop(), services.liveStreamServer.stop()]);
    },
  };
}
