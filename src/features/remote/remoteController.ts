import { createEmitter, type Subscribable } from "../../shared/emitter";
import type { ReadableStore } from "../../shared/store";
import type { DeviceGateway } from "../../tv/deviceGateway";
import { isTvError, TvError } from "../../tv/errors";
import type { RemoteKey } from "../../tv/types";
import type { Casting } from "../casting/types";
import type { DeviceLink, TvConnection, TvConnector } from "../devices/types";
import type { Settings } from "../settings/types";
import { findKeyLink } from "./availability";
import type { Haptics } from "./services";
import { createVolumeController } from "./volumeController";

export type RemoteFailure = "unreachable" | "rejected";

interface RemoteDependencies {
  gateway: DeviceGateway;
  connector: TvConnector;
  casting: Pick<Casting, "engine" | "videos">;
  settings: ReadableStore<Settings>;
  haptics: Haptics;
}

export function createRemoteController({
  gateway,
  connector,
  casting: { engine, videos },
  settings,
  haptics,
}: RemoteDependencies) {
  const volume = createVolumeController(gateway, connector.connection);
  const failureEmitter = createEmitter<RemoteFailure>();

  function reportFailure(error: unknown) {
    const isRejected = isTvError(error, "commandRejected", "unsupported");
    failureEmitter.emit(isRejected ? "rejected" : "unreachable");
    // Lets the next key reach a TV that has restarted on another port or address.
    if (!isRejected) connector.rescan();
  }

  /** Goes through the engine, so that the session shows the new status at once. */
  function toggleOwnVideo(): boolean {
    const session = engine.session.getState();
    if (session?.kind !== "video" || session.status === "error") return false;
    if (session.status === "paused") videos.play();
    else videos.pause();
    return true;
  }

  async function toggleTransport(links: DeviceLink[]) {
    for (const { discoveryKey } of links.filter(({ media }) => media)) {
      const { state } = await gateway.position(discoveryKey);
      if (state === "playing") return gateway.pause(discoveryKey);
      if (state === "paused") return gateway.play(discoveryKey);
    }
    throw new TvError("commandRejected", "The TV has no media to pause or resume");
  }

  async function sendKey(connection: TvConnection, key: RemoteKey) {
    if (key === "PLAY_PAUSE" && toggleOwnVideo()) return;
    const keyLink = findKeyLink(connection);
    if (keyLink) return gateway.sendKey(keyLink.discoveryKey, key);
    switch (key) {
      case "VOL_UP":
        return volume.stepLevel(1);
      case "VOL_DOWN":
        return volume.stepLevel(-1);
      case "MUTE":
        return volume.toggleMute();
      case "PLAY_PAUSE":
        return toggleTransport(connection.links);
      default:
        throw new TvError("unsupported", `Key ${key} needs a link to a remote service`);
    }
  }

  /** Resolves with whether the key was sent. A failed key is reported and never sent again. */
  async function pressKey(key: RemoteKey): Promise<boolean> {
    const connection = connector.connection.getState();
    const link = findKeyLink(connection) ?? connection?.links[0];
    if (!connection || !link) {
      failureEmitter.emit("unreachable");
      return false;
    }
    if (settings.getState().haptics) haptics.playKeyFeedback();
    try {
      await sendKey(connection, key);
      engine.recordRemoteUse(link.deviceId);
      return true;
    } catch (error) {
      const isPairingLost = isTvError(error, "credentialRejected", "publicKeyChanged");
      if (isPairingLost) connector.reportPairingLost(link.discoveryKey, error);
      else reportFailure(error);
      return false;
    }
  }

  function setVolumeLevel(level: number) {
    volume.setLevel(level).catch(reportFailure);
  }

  const failures: Subscribable<RemoteFailure> = failureEmitter;
  return { volume, failures, pressKey, setVolumeLevel };
}

export type RemoteController = ReturnType<typeof createRemoteController>;
