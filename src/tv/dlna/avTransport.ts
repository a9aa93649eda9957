import type { TransportState, TransportStatus } from "../types";
import { getChildText, type XmlElement } from "../xml";
import { awaitOptionalRequest } from "./optionalRequest";
import type { CallAction } from "./soap";
import { formatUpnpTime, parseUpnpTime } from "./time";

const TRANSPORT_STATES = new Map<string, TransportState>([
  ["PLAYING", "playing"],
  ["PAUSED_PLAYBACK", "paused"],
  ["PAUSED", "paused"],
  ["STOPPED", "stopped"],
  ["NO_MEDIA_PRESENT", "stopped"],
]);

/** The AVTransport actions, with no workaround for any renderer. */
export interface AvTransport {
  setUri(url: string, metadata: string): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
  getState(): Promise<TransportState>;
  getStatus(): Promise<TransportStatus>;
}

export function readTransportInfo(result: XmlElement): TransportState {
  const stateName = getChildText(result, "CurrentTransportState").toUpperCase();
  const statusName = getChildText(result, "CurrentTransportStatus").toUpperCase();
  // TRANSITIONING has vendor variants, so any other state counts as loading.
  const state = TRANSPORT_STATES.get(stateName) ?? "loading";
  // The error status can outlast the item that caused it, so it counts only while stopped.
  return state === "stopped" && statusName === "ERROR_OCCURRED" ? "failed" : state;
}

export function readPositionInfo(result: XmlElement | null): Omit<TransportStatus, "state"> {
  if (!result) return { positionMs: null, durationMs: null, url: null };
  const url = getChildText(result, "TrackURI");
  return {
    positionMs: parseUpnpTime(getChildText(result, "RelTime")),
    // Renderers report an unknown duration as zero.
    durationMs: parseUpnpTime(getChildText(result, "TrackDuration")) || null,
    url: url === "" || url.toUpperCase() === "NOT_IMPLEMENTED" ? null : url,
  };
}

export function createAvTransport(callAction: CallAction): AvTransport {
  const getState = async () => readTransportInfo(await callAction("GetTransportInfo"));

  return {
    async setUri(url, metadata) {
      await callAction("SetAVTransportURI", { CurrentURI: url, CurrentURIMetaData: metadata });
    },
    async play() {
      await callAction("Play", { Speed: 1 });
    },
    async pause() {
      await callAction("Pause");
    },
    async seek(positionMs) {
      await callAction("Seek", { Unit: "REL_TIME", Target: formatUpnpTime(positionMs) });
    },
    async stop() {
      await callAction("Stop");
    },
    getState,
    async getStatus() {
      // In the other order, a video that ends between the two calls would read as playing at 0:00.
      const positionInfo = await awaitOptionalRequest(callAction("GetPositionInfo"));
      return { ...readPositionInfo(positionInfo), state: await getState() };
    },
  };
}
