import { createStore } from "../../shared/store";
import type { SessionControls } from "../casting/sessionDriver";
import type { CastEngine } from "../casting/types";
import { getMediaLinks } from "../devices/mediaRoute";
import type { TvConnector } from "../devices/types";
import type { MirrorQuality } from "../settings/types";
import { createMirrorDriver } from "./driver";
import type { CaptureStopReason, MirrorServices } from "./services";
import type { MirrorController, MirrorState } from "./types";

interface MirrorDependencies {
  services: MirrorServices;
  engine: CastEngine;
  connector: Pick<TvConnector, "connection">;
}

export function createMirrorController({
  services,
  engine,
  connector,
}: MirrorDependencies): MirrorController {
  const state = createStore<MirrorState>({
    isAwaitingConsent: false,
    quality: "auto",
    notice: null,
  });
  let sessionControls: SessionControls | null = null;

  function updateState(changes: Partial<MirrorState>) {
    state.setState({ ...state.getState(), ...changes });
  }

  function startSession(quality: MirrorQuality) {
    // Read after the consent, since the TV may have disconnected while the dialog was open.
    const connection = connector.connection.getState();
    const [link] = connection ? getMediaLinks(connection, "mirror") : [];
    if (!link) return;
    updateState({ quality });
    engine.startSession({ kind: "mirror", link }, (controls) => {
      sessionControls = controls;
      return createMirrorDriver(controls, services, quality);
    });
  }

  async function runWithConsent(startCapture: () => void) {
    if (state.getState().isAwaitingConsent) return;
    updateState({ isAwaitingConsent: true, notice: null });
    try {
      if (await services.screenCapture.requestConsent()) startCapture();
      else updateState({ notice: "consentRefused" });
    } catch {
      updateState({ notice: "captureUnavailable" });
    }
    updateState({ isAwaitingConsent: false });
  }

  function handleCaptureStopped(reason: CaptureStopReason) {
    if (reason === "encoderError") return sessionControls?.fail("captureFailed");
    if (reason === "notification") return sessionControls?.end("userStop");
    updateState({ notice: reason === "screenLocked" ? "screenLocked" : "endedBySystem" });
    sessionControls?.end("interrupted");
  }

  services.screenCapture.subscribe((event) => {
    if (event.type === "stopped" && engine.session.getState()?.kind === "mirror") {
      handleCaptureStopped(event.reason);
    }
  });

  return {
    state,
    startMirroring: (quality) => runWithConsent(() => startSession(quality)),
    retryMirroring: () => runWithConsent(engine.retry),
    dismissNotice: () => updateState({ notice: null }),
  };
}
