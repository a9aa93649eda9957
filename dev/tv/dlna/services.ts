import type { SimulatedTv } from "../types";
import { ActionFault, type ActionHandlers } from "./actions";
import { createAvTransportActions } from "./avTransport";
import type { ServiceName } from "./description";
import type { DlnaQuirks } from "./quirks";

const DEFAULT_SINK_MIME_TYPES = [
  "video/mp4",
  "video/quicktime",
  "video/webm",
  "video/mpeg",
  "image/jpeg",
  "image/png",
  "audio/mpeg",
];

function createRenderingControlActions(tv: SimulatedTv, quirks: DlnaQuirks): ActionHandlers {
  return {
    GetVolume: () => ({ CurrentVolume: tv.screen.getState().volume }),
    GetMute: () => ({ CurrentMute: tv.screen.getState().isMuted ? 1 : 0 }),
    SetMute: ({ desiredmute }) => tv.setMuted(desiredmute === "1"),
    SetVolume({ desiredvolume }) {
      if (quirks.hasFixedVolume) throw new ActionFault(401);
      const level = Number(desiredvolume);
      const isInRange = level >= 0 && level <= tv.screen.getState().maxVolume;
      if (!Number.isInteger(level) || !isInRange) throw new ActionFault(402);
      if (!quirks.ignoresVolume)
        tv.setVolume(quirks.roundsVolumeDown ? level - (level % 2) : level);
    },
  };
}

function getProtocolInfo({ sinkMimeTypes = DEFAULT_SINK_MIME_TYPES }: DlnaQuirks) {
  return { Source: "", Sink: sinkMimeTypes.map((type) => `http-get:*:${type}:*`).join(",") };
}

export function createServices(
  tv: SimulatedTv,
  quirks: DlnaQuirks,
): Record<ServiceName, ActionHandlers> {
  return {
    AVTransport: createAvTransportActions(tv, quirks),
    RenderingControl: createRenderingControlActions(tv, quirks),
    ConnectionManager: { GetProtocolInfo: () => getProtocolInfo(quirks) },
  };
}
