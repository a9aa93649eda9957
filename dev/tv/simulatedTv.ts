import { createDeferred, type Deferred } from "../../src/shared/async";
import { createEmitter } from "../../src/shared/emitter";
import { createStore } from "../../src/shared/store";
import type { RemoteKey } from "../../src/tv/types";
import type { LoopbackNetwork } from "../network/types";
import { createSimulatedPlayer } from "./player";
import { applyKey, applyVolume } from "./screenState";
import type { SimulatedTv, TvScreenState } from "./types";

const INITIAL_VOLUME_FRACTION = 0.2;

interface SimulatedTvOptions {
  name: string;
  address?: string;
  maxVolume?: number;
}

/** Creates a TV that speaks no protocol yet. */
export async function createSimulatedTv(
  network: LoopbackNetwork,
  { name, address, maxVolume = 100 }: SimulatedTvOptions,
): Promise<SimulatedTv> {
  const host = await network.addHost(address);
  const player = createSimulatedPlayer(host.httpAgent);
  const keys = createEmitter<RemoteKey>();
  const screen = createStore<TvScreenState>({
    isPoweredOn: true,
    volume: Math.round(maxVolume * INITIAL_VOLUME_FRACTION),
    maxVolume,
    isMuted: false,
    channel: 1,
    focus: { row: 0, column: 0 },
    dialog: null,
  });
  let pendingApproval: Deferred<boolean> | null = null;

  function updateScreen(update: Partial<TvScreenState>) {
    screen.setState({ ...screen.getState(), ...update });
  }

  function answerApproval(isAllowed: boolean) {
    if (!pendingApproval) return;
    pendingApproval.resolve(isAllowed);
    pendingApproval = null;
    updateScreen({ dialog: null });
  }

  async function requestApproval(clientName: string, signal: AbortSignal) {
    if (signal.aborted) return false;
    answerApproval(false);
    const approval = createDeferred<boolean>();
    const cancelApproval = () => {
      if (pendingApproval === approval) answerApproval(false);
    };
    pendingApproval = approval;
    signal.addEventListener("abort", cancelApproval);
    updateScreen({ dialog: { kind: "prompt", clientName } });
    return approval.promise.finally(() => signal.removeEventListener("abort", cancelApproval));
  }

  function setPower(isPoweredOn: boolean) {
    if (isPoweredOn === screen.getState().isPoweredOn) return;
    // First, so that no service can tell the phone that playback stopped.
    host.setReachable(isPoweredOn);
    player.stop();
    answerApproval(false);
    updateScreen({ isPoweredOn, dialog: null });
  }

  function togglePause() {
    if (player.getPlayback().state === "playing") player.pause();
    else player.play();
  }

  return {
    name,
    host,
    player,
    screen,
    keys,
    setPower,
    requestApproval,
    answerApproval,
    setVolume: (level) => screen.setState(applyVolume(screen.getState(), level)),
    setMuted: (isMuted) => updateScreen({ isMuted }),
    showPairingCode: (code) =>
      updateScreen({ dialog: code === null ? null : { kind: "code", code } }),

    pressKey(key) {
      if (key === "POWER") setPower(!screen.getState().isPoweredOn);
      else if (key === "PLAY_PAUSE") togglePause();
      else screen.setState(applyKey(screen.getState(), key));
      keys.emit(key);
    },

    async close() {
      player.stop();
      answerApproval(false);
      await host.close();
    },
  };
}
