import type { LoopbackNetwork } from "../network/types";
import type { SimulationEvent, TvControls, TvState } from "../rpc/types";
import { createSimulatedTv } from "../tv/simulatedTv";
import type { TvConfig } from "../tv/tvConfigs";
import { startTvServices } from "../tv/tvServices";
import type { SimulatedTv } from "../tv/types";

interface TvEntry {
  tv: SimulatedTv;
  hasError: boolean;
  /** Kept because the phone may delete its copy while the TV still shows it. */
  lastPhoto?: Uint8Array;
}

interface TvRegistryOptions {
  network: LoopbackNetwork;
  onStateChange(): void;
  onEvent(event: SimulationEvent): void;
}

/** The TVs of one simulation, by name. */
export function createTvRegistry({ network, onStateChange, onEvent }: TvRegistryOptions) {
  const entries = new Map<string, TvEntry>();

  function getEntry(tvName: string): TvEntry {
    const entry = entries.get(tvName);
    if (!entry) throw new Error(`No simulated TV is named "${tvName}"`);
    return entry;
  }

  async function addTv(config: TvConfig) {
    const tvName = config.name;
    if (entries.has(tvName)) throw new Error(`A simulated TV is already named "${tvName}"`);
    const tv = await createSimulatedTv(network, config);
    const entry: TvEntry = { tv, hasError: false };
    entries.set(tvName, entry);
    await startTvServices(tv, config.services);

    tv.screen.subscribe(onStateChange);
    tv.keys.subscribe((key) => onEvent({ type: "keyReceived", tvName, key }));
    tv.player.subscribe(({ state }) => {
      if (entry.hasError && state === "playing") tv.player.fail();
      else onStateChange();
    });
    tv.player.receivedData.subscribe(({ media, data }) => {
      if (media.kind === "photo") entry.lastPhoto = data;
      // The copy detaches `data` from Node's buffer pool, which would be serialised with it.
      else onEvent({ type: "liveDataReceived", tvName, data: new Uint8Array(data) });
    });
    onStateChange();
  }

  const controls: TvControls = {
    addTv,
    setTvPower: (tvName, isPoweredOn) => getEntry(tvName).tv.setPower(isPoweredOn),
    setTvReachable: (tvName, isReachable) => getEntry(tvName).tv.host.setReachable(isReachable),
    answerTvPrompt: (tvName, isAllowed) => getEntry(tvName).tv.answerApproval(isAllowed),
    pressTvKey: (tvName, key) => getEntry(tvName).tv.pressKey(key),
    seekTv: (tvName, positionMs) => getEntry(tvName).tv.player.seek(positionMs),
    stopTv: (tvName) => getEntry(tvName).tv.player.stop(),
    setTvError(tvName, hasError) {
      const entry = getEntry(tvName);
      entry.hasError = hasError;
      if (hasError) entry.tv.player.fail();
      onStateChange();
    },
  };

  return {
    controls,
    findEntry: (tvName: string) => entries.get(tvName),
    findTvName: (address: string) =>
      [...entries.values()].find(({ tv }) => tv.host.getAddress() === address)?.tv.name,
    getTvStates: (): TvState[] =>
      [...entries.values()].map(({ tv, hasError }) => ({
        ...tv.screen.getState(),
        name: tv.name,
        playback: tv.player.getPlayback(),
        hasError,
      })),
    close: () => Promise.all([...entries.values()].map(({ tv }) => tv.close())),
  };
}
