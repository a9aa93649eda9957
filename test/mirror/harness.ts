import { vi } from "vitest";

import { createMirrorController } from "../../src/features/mirror/controller";
import type { MirrorQuality } from "../../src/features/settings/types";
import { createEmitter } from "../../src/shared/emitter";
import type { LiveStreamEvent, LiveStreamOptions } from "../../src/tv/live/types";
import { advanceTime, createCastingHarness, listOpenResources } from "../casting/harness";
import { createFakeScreenCapture } from "./fakeScreenCapture";

export const STREAM_URL = "http://192.168.1.10:4000/token/screen.ts";
export const POLL_MS = 1_000;

function createFakeLiveStreamServer() {
  const server = {
    ...createEmitter<LiveStreamEvent>(),
    /** Null while the server is stopped. */
    options: null as LiveStreamOptions | null,
    writeFrame: vi.fn(),
    async start(options: LiveStreamOptions) {
      server.options = options;
      return STREAM_URL;
    },
    async stop() {
      server.options = null;
    },
  };
  return server;
}

/** The real mirror controller and cast engine over scripted services, on a fake clock. */
export async function createMirrorHarness() {
  const casting = await createCastingHarness();
  const screenCapture = createFakeScreenCapture();
  const liveStreamServer = createFakeLiveStreamServer();
  const services = { screenCapture, liveStreamServer };
  const mirror = createMirrorController({ ...casting, services });

  async function emitStreamEvents(...types: LiveStreamEvent["type"][]) {
    await advanceTime(0);
    for (const type of types) liveStreamServer.emit({ type });
    await advanceTime(POLL_MS);
  }

  return {
    ...casting,
    ...services,
    mirror,
    emitStreamEvents,
    getNotice: () => mirror.state.getState().notice,
    async startLiveSession(quality: MirrorQuality = "auto") {
      await mirror.startMirroring(quality);
      await emitStreamEvents("ready", "requested");
    },
    async listLeakedResources() {
      await advanceTime(0);
      return [
        ...listOpenResources(casting),
        ...(screenCapture.options ? ["screen capture"] : []),
        ...(liveStreamServer.options ? ["live stream server"] : []),
      ];
    },
  };
}
