import { createEmitter } from "../shared/emitter";
import type { DeviceGateway } from "./deviceGateway";
import { createDiscovery } from "./discovery/createDiscovery";
import { isTvError, TvError } from "./errors";
import { createLinkRegistry } from "./linkRegistry";
import type { TvIo } from "./network";
import type { TvLink } from "./protocol";
import { PROTOCOLS } from "./protocols";
import type { GatewayEvent } from "./types";

function rethrowAsTvError(cause: unknown): never {
  throw isTvError(cause) ? cause : new TvError("unreachable", "The request failed", { cause });
}

export function createDeviceGateway(io: TvIo, protocols = PROTOCOLS): DeviceGateway {
  const { subscribe, emit } = createEmitter<GatewayEvent>();
  const discovery = createDiscovery(io, protocols, (device) =>
    emit({ type: "deviceSeen", device }),
  );
  const links = createLinkRegistry(io, protocols, (discoveryKey, credential) =>
    emit({ type: "credentialIssued", discoveryKey, credential }),
  );

  /** Returns a gateway method that runs `command` on one ability of an open link. */
  function createCommand<Ability extends keyof TvLink, Args extends unknown[], Result>(
    ability: Ability,
    command: (control: NonNullable<TvLink[Ability]>, ...args: Args) => Promise<Result>,
  ) {
    return async (discoveryKey: string, ...args: Args): Promise<Result> => {
      const control = links.getLink(discoveryKey)[ability];
      if (!control) throw new TvError("unsupported", `"${discoveryKey}" has no ${ability} control`);
      return command(control, ...args).catch(rethrowAsTvError);
    };
  }

  return {
    subscribe,
    ...discovery,

    connect: (device, credential) => links.connect(device, credential).catch(rethrowAsTvError),
    pair: (discoveryKey, code) => links.pair(discoveryKey, code).catch(rethrowAsTvError),
    disconnect: async (discoveryKey) => links.disconnect(discoveryKey),

    sendKey: createCommand("keys", (keys, key) => keys.sendKey(key)),

    setMedia: createCommand("media", (player, media) => player.load(media)),
    play: createCommand("media", (player) => player.play()),
    pause: createCommand("media", (player) => player.pause()),
    seek: createCommand("media", (player, positionMs) => player.seek(positionMs)),
    stop: createCommand("media", (player) => player.stop()),
    position: createCommand("media", (player) => player.getStatus()),

    getVolume: createCommand("volume", (volume) => volume.getVolume()),
    setVolume: createCommand("volume", (volume, level) => volume.setVolume(level)),
    setMuted: createCommand("volume", (volume, isMuted) => volume.setMuted(isMuted)),
  };
}
