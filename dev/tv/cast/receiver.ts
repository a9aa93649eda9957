import { randomUUID } from "node:crypto";

import { createEmitter, type Subscribable } from "../../../src/shared/emitter";
import { NAMESPACES, PLATFORM_ID } from "../../../src/tv/cast/framing";
import { CLIENT_NAME } from "../../../src/tv/constants";
import { askViewer } from "../socket/approval";
import { createTlsServer } from "../socket/tlsServer";
import type { SimulatedTv } from "../types";
import { createUdn } from "../upnp";
import { createMediaApp, type MediaApp } from "./mediaApp";
import type { ReceiverReply, SenderRequest } from "./requests";
import { createSenderRegistry, type IncomingRequest } from "./senders";

const CAST_PORT = 8009;
/** The TXT key `ca`: 1 is video output and 4 is audio output. */
const CAPABILITY_BITS = String(1 | 4);

const MEDIA_APP = { appId: "CC1AD845", displayName: "Default Media Receiver" };
const OTHER_APP = { appId: "0A1B2C3D", displayName: "Another application" };
const IDLE_SCREEN_APP = { appId: "E8C28D3C", displayName: "Backdrop", isIdleScreen: true };

export interface CastQuirks {
  /** Shows a prompt before every launch. */
  asksBeforeLaunch?: boolean;
  /** Reports the volume `controlType` as "fixed" and ignores levels. */
  hasFixedVolume?: boolean;
  /** Includes `media`, and so the duration, only in the reply to LOAD. */
  omitsMediaAfterLoad?: boolean;
}

export interface CastReceiver {
  /** The real port on 127.0.0.1, for third-party clients. */
  loopbackPort: number;
  /** Emits every receiver and media request. */
  requests: Subscribable<SenderRequest>;
  /** Returns to the idle screen, as a receiver does after some minutes of pause. */
  closePlayer(): void;
  /** Simulates someone else casting from another application. */
  launchOtherApp(): void;
}

export async function startCastReceiver(
  tv: SimulatedTv,
  quirks: CastQuirks = {},
): Promise<CastReceiver> {
  const requests = createEmitter<SenderRequest>();
  const senders = createSenderRegistry((incoming) => void handleRequest(incoming));
  let runningApp = { info: IDLE_SCREEN_APP as typeof MEDIA_APP, sessionId: randomUUID() };
  let mediaApp: MediaApp | null = null;

  const getTransportId = () => `transport-${runningApp.sessionId}`;

  function getStatus(): ReceiverReply {
    const screen = tv.screen.getState();
    const application = {
      ...runningApp.info,
      sessionId: runningApp.sessionId,
      transportId: getTransportId(),
      namespaces: mediaApp ? [{ name: NAMESPACES.media }] : [],
    };
    const volume = {
      level: quirks.hasFixedVolume ? 1 : screen.volume / screen.maxVolume,
      muted: screen.isMuted,
      // Receivers report the interval with single precision.
      stepInterval: Math.fround(1 / screen.maxVolume),
      controlType: quirks.hasFixedVolume ? "fixed" : "master",
    };
    return { type: "RECEIVER_STATUS", status: { applications: [application], volume } };
  }

  function startMediaApp(): MediaApp {
    return createMediaApp({
      player: tv.player,
      omitsMediaAfterLoad: quirks.omitsMediaAfterLoad ?? false,
      broadcast: (status) => senders.broadcast(getTransportId(), NAMESPACES.media, status),
      onPlayerLost: () => switchApp(OTHER_APP),
    });
  }

  function switchApp(info: typeof MEDIA_APP): void {
    mediaApp?.close();
    senders.broadcast(getTransportId(), NAMESPACES.connection, { type: "CLOSE" });
    runningApp = { info, sessionId: randomUUID() };
    mediaApp = info === MEDIA_APP ? startMediaApp() : null;
    senders.broadcast(PLATFORM_ID, NAMESPACES.receiver, getStatus());
  }

  async function launchApp({ request, socket, sendReply }: IncomingRequest) {
    if (request.appId !== MEDIA_APP.appId) return { type: "LAUNCH_ERROR", reason: "NOT_FOUND" };
    if (quirks.asksBeforeLaunch) {
      const progress = { type: "LAUNCH_STATUS", requestId: 0, launchRequestId: request.requestId };
      sendReply({ ...progress, status: "USER_PENDING_AUTHORIZATION" });
      const isAllowed = await askViewer(tv, CLIENT_NAME, socket);
      if (!isAllowed) return { ...progress, status: "USER_NOT_ALLOWED" };
      sendReply({ ...progress, status: "USER_ALLOWED" });
    }
    switchApp(MEDIA_APP);
    return getStatus();
  }

  function controlReceiver({ type, sessionId, volume }: SenderRequest): ReceiverReply {
    if (type === "SET_VOLUME" && volume) {
      const { maxVolume } = tv.screen.getState();
      const { level, muted } = volume;
      if (level !== undefined && !quirks.hasFixedVolume) tv.setVolume(level * maxVolume);
      if (muted !== undefined) tv.setMuted(muted);
    } else if (type === "STOP" && sessionId === runningApp.sessionId) {
      switchApp(IDLE_SCREEN_APP);
    } else if (type !== "GET_STATUS") {
      return { type: "INVALID_REQUEST", reason: "INVALID_COMMAND" };
    }
    return getStatus();
  }

  async function handleRequest(incoming: IncomingRequest): Promise<void> {
    const { destinationId, namespace, request, sendReply } = incoming;
    requests.emit(request);
    if (namespace === NAMESPACES.receiver && destinationId === PLATFORM_ID) {
      sendReply(request.type === "LAUNCH" ? await launchApp(incoming) : controlReceiver(request));
    } else if (namespace === NAMESPACES.media && destinationId === getTransportId() && mediaApp) {
      sendReply(await mediaApp.handleRequest(request));
    }
  }

  const server = await createTlsServer({ requestCert: false }, senders.acceptSender);
  const { loopbackPort } = await tv.host.listen(server, CAST_PORT);
  const id = createUdn(`cast:${tv.name}`).replace(/uuid:|-/g, "");
  tv.host.advertiseDnsSd("googlecast", {
    instanceName: `Simulated-TV-${id}`,
    port: CAST_PORT,
    txt: { id, fn: tv.name, md: "Simulated TV", ca: CAPABILITY_BITS },
  });

  return {
    loopbackPort,
    requests,
    closePlayer: () => switchApp(IDLE_SCREEN_APP),
    launchOtherApp: () => switchApp(OTHER_APP),
  };
}
