import type { DnsSdService } from "../network";
import type { TvProtocol } from "../protocol";
import { createReconnector } from "../socket/reconnector";
import type { DiscoveredDevice } from "../types";
import { createMediaControl } from "./mediaControl";
import { createMediaTracker } from "./mediaTracker";
import { openCastSession } from "./session";
import { createVolumeControl } from "./volumeControl";

const PROTOCOL_ID = "cast";
const CAPABILITY_VIDEO_OUT = 1;
const CAPABILITY_SPEAKER_GROUP = 32;
const SPEAKER_GROUP_MODEL = "Google Cast Group";

function hasScreen({ txt }: DnsSdService): boolean {
  if (txt.md === SPEAKER_GROUP_MODEL) return false;
  const capabilityBits = Number.parseInt(txt.ca ?? "", 10);
  // Hiding a TV is worse than listing a speaker.
  if (Number.isNaN(capabilityBits)) return true;
  return (
    (capabilityBits & CAPABILITY_VIDEO_OUT) !== 0 &&
    (capabilityBits & CAPABILITY_SPEAKER_GROUP) === 0
  );
}

function describeDevice(service: DnsSdService): DiscoveredDevice | null {
  const { host, port, instanceName, txt } = service;
  if (!txt.id || !hasScreen(service)) return null;
  return {
    discoveryKey: `${PROTOCOL_ID}:${txt.id.toLowerCase()}`,
    name: txt.fn?.trim() || txt.md?.trim() || instanceName,
    protocol: "castReceiver",
    host,
    port,
    controlUrls: {},
    capabilities: ["video", "photo", "mirror"],
  };
}

export const castProtocol = {
  id: PROTOCOL_ID,
  discovery: { kind: "dnsSd", serviceType: "googlecast", describeDevice },

  async connect(device, context) {
    const tracker = createMediaTracker();
    const openSession = () => openCastSession(device, context, tracker.recordStatus);
    const { getSession } = createReconnector(await openSession(), openSession);
    return {
      status: "connected",
      link: {
        media: createMediaControl(getSession, tracker),
        volume: createVolumeControl(getSession),
      },
    };
  },
} satisfies TvProtocol;
