import { vi } from "vitest";

import { createRemoteController } from "../../src/features/remote/remoteController";
import { createStore } from "../../src/shared/store";
import { createFakePlayback } from "../support/fakePlayback";

export const RENDERER_LINK = {
  deviceId: "renderer",
  discoveryKey: "dlna:tv",
  media: { sinkMimeTypes: [] },
  hasVolume: true,
  hasKeys: false,
};

export const KEY_LINK = {
  deviceId: "remote",
  discoveryKey: "samsung:tv",
  media: null,
  hasVolume: false,
  hasKeys: true,
};

export function createRemoteFixture(links) {
  const gateway = { ...createFakePlayback(), sendKey: vi.fn(async () => undefined) };
  const connection = createStore({ tvId: "tv", capabilities: ["video"], links });
  const connector = { connection, reportPairingLost: vi.fn(), rescan: vi.fn() };
  const engine = { session: createStore(null), recordRemoteUse: vi.fn() };
  const videos = { play: vi.fn(), pause: vi.fn() };
  const settings = createStore({ haptics: true });
  const haptics = { playKeyFeedback: vi.fn() };
  const dependencies = { gateway, connector, casting: { engine, videos }, settings, haptics };
  const remote = createRemoteController(dependencies);

  const failures: string[] = [];
  remote.failures.subscribe((failure) => failures.push(failure));
  return { ...dependencies, engine, videos, connection, remote, failures, player: gateway.player };
}
