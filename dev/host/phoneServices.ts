import type { DeviceGateway } from "../../src/tv/deviceGateway";
import { createDeviceGateway } from "../../src/tv/createDeviceGateway";
import { createLiveStreamServer } from "../../src/tv/live/liveStreamServer";
import { nodeCrypto } from "../network/nodeCrypto";
import { serveChannel, type RpcSocket } from "../rpc/channel";
import type { RpcChannels } from "../rpc/types";
import { createNodeFileServer } from "./fileServer";
import { createSharpPhotoConverter } from "./photoConverter";
import type { Simulation } from "./simulation";

/** Reports each call on `service` to the simulation, which can also make it fail. */
function instrumentService<Service extends object>(
  simulation: Simulation,
  serviceName: string,
  service: Service,
): Service {
  const entries = Object.entries(service).map(([key, method]) => {
    const methodName = `${serviceName}.${key}`;
    function callMethod(...args: unknown[]) {
      simulation.controls.reportCall(methodName, args);
      if (simulation.isCallFailing(methodName)) throw new Error(`${methodName} is set to fail`);
      return method(...args);
    }
    return [key, callMethod];
  });
  return Object.fromEntries(entries);
}

/** Runs the services that a browser cannot. Returns a function that releases all they hold. */
export function servePhoneServices(socket: RpcSocket, simulation: Simulation): () => Promise<void> {
  const io = { network: simulation.network.phone, crypto: nodeCrypto };
  const gateway = createDeviceGateway(io);
  const liveStreamServer = createLiveStreamServer(io);
  const fileServer = createNodeFileServer();
  const photoConverter = createSharpPhotoConverter(simulation.mediaLibrary);
  const connectedKeys = new Set<string>();

  const connect: DeviceGateway["connect"] = (device, credential) => {
    connectedKeys.add(device.discoveryKey);
    simulation.setActiveTv(device.host);
    return gateway.connect(device, credential);
  };

  function serveService<Name extends keyof RpcChannels>(
    name: Name,
    service: RpcChannels[Name]["host"],
  ) {
    return serveChannel(socket, name, instrumentService(simulation, name, service));
  }

  serveService("fileServer", fileServer);
  serveService("photoConverter", photoConverter);
  const gatewayClient = serveService("gateway", { ...gateway, connect });
  const libraryClient = serveService("mediaLibrary", simulation.mediaLibrary);
  // Not instrumented, since that would send every video frame to every client.
  const liveStreamClient = serveChannel(socket, "liveStreamServer", liveStreamServer);

  gateway.subscribe(gatewayClient.emit.asEvent);
  liveStreamServer.subscribe(liveStreamClient.emit.asEvent);
  const unsubscribeFromLibrary = simulation.mediaIndex.subscribe(libraryClient.emit.asEvent);

  return async () => {
    unsubscribeFromLibrary();
    await Promise.allSettled([
      gateway.stopDiscovery(),
      ...[...connectedKeys].map(gateway.disconnect),
      liveStreamServer.stop(),
      fileServer.stop(),
      photoConverter.deleteOutputDirectory(),
    ]);
  };
}
