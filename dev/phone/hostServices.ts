import { createEmitter } from "../../src/shared/emitter";
import type { LiveStreamEvent } from "../../src/tv/live/types";
import type { GatewayEvent } from "../../src/tv/types";
import { connectChannel, type RpcSocket } from "../rpc/channel";

// prettier-ignore
const GATEWAY_METHOD_NAMES = [
  "discover", "stopDiscovery", "checkDevice", "connect", "pair", "disconnect", "sendKey",
  "setMedia", "play", "pause", "seek", "stop", "position", "getVolume", "setVolume", "setMuted",
] as const;

/** A birpc proxy turns every property into a remote call, so the app gets plain objects instead. */
function pickMethods<Service, Name extends keyof Service>(
  service: Service,
  names: readonly Name[],
) {
  return Object.fromEntries(names.map((name) => [name, service[name]])) as Pick<Service, Name>;
}

/** Proxies to the services that run in the host process. */
export function connectHostServices(socket: RpcSocket) {
  const gatewayEvents = createEmitter<GatewayEvent>();
  const gateway = connectChannel(socket, "gateway", gatewayEvents);
  const liveStreamEvents = createEmitter<LiveStreamEvent>();
  const liveStreamServer = connectChannel(socket, "liveStreamServer", liveStreamEvents);

  return {
    gateway: { ...pickMethods(gateway, GATEWAY_METHOD_NAMES), subscribe: gatewayEvents.subscribe },
    fileServer: pickMethods(connectChannel(socket, "fileServer", {}), ["start", "stop"]),
    photoConverter: pickMethods(connectChannel(socket, "photoConverter", {}), [
      "createOutputDirectory",
      "convertPhoto",
      "deleteOutputDirectory",
    ]),
    liveStreamServer: {
      ...pickMethods(liveStreamServer, ["start", "stop"]),
      writeFrame: liveStreamServer.writeFrame.asEvent,
      subscribe: liveStreamEvents.subscribe,
    },
  };
}
