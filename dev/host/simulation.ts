import { createEmitter } from "../../src/shared/emitter";
import { createStore } from "../../src/shared/store";
import { createHostMediaLibrary } from "../media/hostMediaLibrary";
import { createMediaIndex } from "../media/mediaIndex";
import type { MediaFiles } from "../media/types";
import { createLoopbackNetwork } from "../network/loopbackNetwork";
import type { PhoneNetwork } from "../network/types";
import type { SimulationControls, SimulationEvent, SimulationState, Switches } from "../rpc/types";
import { createTvRegistry } from "./tvRegistry";

const DEFAULT_SWITCHES: Switches = {
  os: "android",
  isWifiOn: true,
  networkName: "Maple Street",
  isForeground: true,
  localNetworkAccess: "granted",
  mediaPermission: "granted",
  library: "files",
};

export interface SimulationOptions {
  mediaFiles: MediaFiles;
  /** Replaces the simulated network. */
  lanNetwork?: PhoneNetwork;
}

export type Simulation = ReturnType<typeof createSimulation>;

/** Everything around the app that outlives a page reload: network, TVs, library and switches. */
export function createSimulation({ mediaFiles, lanNetwork }: SimulationOptions) {
  const events = createEmitter<SimulationEvent>();
  const switches = createStore<Switches>(
    lanNetwork ? { ...DEFAULT_SWITCHES, networkName: null } : DEFAULT_SWITCHES,
  );
  const loopbackNetwork = createLoopbackNetwork();
  const network = lanNetwork ?? loopbackNetwork;
  const mediaIndex = createMediaIndex(mediaFiles, switches);
  const tvs = createTvRegistry({
    network: loopbackNetwork,
    onStateChange: emitState,
    onEvent: events.emit,
  });
  const failingMethodNames = new Set<string>();
  let activeTvName: string | null = null;

  function getState(): SimulationState {
    return {
      switches: switches.getState(),
      tvs: tvs.getTvStates(),
      activeTvName,
      isLan: lanNetwork !== undefined,
      phoneAddress: network.phoneAddress,
      capturedAt: Date.now(),
    };
  }

  function emitState() {
    events.emit({ type: "stateChanged", state: getState() });
  }

  const controls: SimulationControls = {
    ...tvs.controls,
    ...mediaIndex.editor,
    getState,
    reportCall: (methodName, args) => events.emit({ type: "serviceCalled", methodName, args }),
    setSwitches(changes) {
      switches.setState({ ...switches.getState(), ...changes });
      loopbackNetwork.setWifiEnabled(switches.getState().isWifiOn);
      emitState();
    },
    setCallFailing(methodName, isFailing) {
      if (isFailing) failingMethodNames.add(methodName);
      else failingMethodNames.delete(methodName);
    },
  };

  return {
    controls,
    tvs,
    mediaIndex,
    mediaLibrary: createHostMediaLibrary(mediaIndex, switches),
    network,
    subscribe: events.subscribe,
    isCallFailing: (methodName: string) => failingMethodNames.has(methodName),
    setActiveTv(address: string) {
      activeTvName = tvs.findTvName(address) ?? null;
      emitState();
    },
    async close() {
      await tvs.close();
      await loopbackNetwork.close();
    },
  };
}
