import { ignoreError } from "../../shared/async";
import { createStore, type ReadableStore } from "../../shared/store";
import type { DeviceGateway } from "../../tv/deviceGateway";
import { TvError } from "../../tv/errors";
import type { VolumeStatus } from "../../tv/types";
import type { TvConnection } from "../devices/types";

/** Some TVs keep reporting the old level for a while after they accept a new one. */
const READ_BACK_DELAY_MS = 3_000;

export interface VolumeState {
  /** Null until it has been read. Shows the requested level while a write is under way. */
  status: VolumeStatus | null;
  /** False for a TV that accepts a level and ignores it, as many do with a soundbar. */
  appliesLevels: boolean | "unknown";
}

const INITIAL_STATE: VolumeState = { status: null, appliesLevels: "unknown" };

function findVolumeKey(connection: TvConnection | null): string | undefined {
  return connection?.links.find(({ hasVolume }) => hasVolume)?.discoveryKey;
}

/** Reads and sets the absolute volume of the connected TV. Sends nothing until it is asked to. */
export function createVolumeController(
  gateway: DeviceGateway,
  connection: ReadableStore<TvConnection | null>,
) {
  const store = createStore(INITIAL_STATE);
  /** Cleared by anything that makes its answer out of date, which is then ignored. */
  let activeRead: Promise<VolumeStatus> | null = null;
  let activeWrite: Promise<void> | null = null;
  let readBackTimer: ReturnType<typeof setTimeout> | undefined;
  /** The level before the current series of writes; null when no series awaits its read-back. */
  let originalLevel: number | null = null;

  // Two links of one TV can have different ranges, so a level is valid only for its own link.
  connection.subscribe((current, previous) => {
    if (findVolumeKey(current) === findVolumeKey(previous)) return;
    activeRead = null;
    clearTimeout(readBackTimer);
    originalLevel = null;
    store.setState(INITIAL_STATE);
  });

  function getDiscoveryKey(): string {
    const discoveryKey = findVolumeKey(connection.getState());
    if (!discoveryKey) throw new TvError("unsupported", "No connected link has a volume control");
    return discoveryKey;
  }

  function setStatus(status: VolumeStatus) {
    store.setState({ ...store.getState(), status });
  }

  /** Asks the TV, whose own remote may have changed the level, unless we are changing it. */
  async function readStatus(): Promise<VolumeStatus> {
    if (originalLevel !== null) return getKnownStatus();
    activeRead ??= gateway.getVolume(getDiscoveryKey());
    const read = activeRead;
    try {
      const status = await read;
      if (read === activeRead) setStatus(status);
    } finally {
      if (read === activeRead) activeRead = null;
    }
    return getKnownStatus();
  }

  function getKnownStatus(): VolumeStatus {
    const { status } = store.getState();
    if (!status) throw new TvError("unreachable", "The volume of the TV has not been read");
    return status;
  }

  async function readBackLevel() {
    const previousLevel = originalLevel;
    const requestedLevel = getKnownStatus().level;
    originalLevel = null;
    const { level } = await readStatus();
    const isConclusive = originalLevel === null && requestedLevel !== previousLevel;
    // A TV that has applied one level may still stop at a limit set in its own menu.
    if (isConclusive && store.getState().appliesLevels === "unknown") {
      store.setState({ ...store.getState(), appliesLevels: level !== previousLevel });
    }
  }

  /** One request at a time; levels requested in the meantime collapse into the latest. */
  async function writeLatestLevel() {
    const discoveryKey = getDiscoveryKey();
    let writtenLevel: number | undefined;
    try {
      while (writtenLevel !== getKnownStatus().level) {
        writtenLevel = getKnownStatus().level;
        await gateway.setVolume(discoveryKey, writtenLevel);
      }
      readBackTimer = setTimeout(() => readBackLevel().catch(ignoreError), READ_BACK_DELAY_MS);
    } catch (error) {
      if (originalLevel !== null) setStatus({ ...getKnownStatus(), level: originalLevel });
      originalLevel = null;
      throw error;
    }
  }

  async function setLevel(level: number): Promise<void> {
    const status = getKnownStatus();
    if (status.isFixed) throw new TvError("unsupported", "The volume level of the TV is fixed");
    clearTimeout(readBackTimer);
    activeRead = null;
    originalLevel ??= status.level;
    setStatus({ ...status, level: Math.min(Math.max(Math.round(level), 0), status.maxLevel) });
    activeWrite ??= writeLatestLevel().finally(() => (activeWrite = null));
    await activeWrite;
  }

  async function stepLevel(step: 1 | -1): Promise<void> {
    await readStatus();
    await setLevel(getKnownStatus().level + step);
  }

  async function toggleMute(): Promise<void> {
    await readStatus();
    const isMuted = !getKnownStatus().isMuted;
    // Set before the write, so that a second press that shared the read toggles it back.
    setStatus({ ...getKnownStatus(), isMuted });
    await gateway.setMuted(getDiscoveryKey(), isMuted);
  }

  const state: ReadableStore<VolumeState> = store;
  return { state, readStatus, setLevel, stepLevel, toggleMute };
}
