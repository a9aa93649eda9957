import { useEffect } from "react";

import { ignoreError } from "../../shared/async";
import { useStore } from "../../shared/react/useStore";
import type { RemoteKey, VolumeStatus } from "../../tv/types";
import { useTvConnection } from "../devices/hooks";
import { getVolumeMode, isKeyAvailable, type VolumeMode } from "./availability";
import { useRemote } from "./context";

const VOLUME_POLL_INTERVAL_MS = 5_000;

export function useVolumeMode(): VolumeMode {
  const connection = useTvConnection();
  return useStore(useRemote().volume.state, (volume) => getVolumeMode(connection, volume));
}

export function useIsKeyAvailable(key: RemoteKey): boolean {
  return isKeyAvailable(key, useTvConnection(), useVolumeMode());
}

interface VolumeControls {
  mode: VolumeMode;
  /** Null until the TV has answered. */
  status: VolumeStatus | null;
  /** For mode "level". May be called on every drag event. */
  setLevel(level: number): void;
  /** For modes "level" and "keys". */
  stepVolume(step: 1 | -1): void;
}

/** Follows the TV's volume while mounted. Failures are reported through the remote's toasts. */
export function useVolume(): VolumeControls {
  const remote = useRemote();
  const tvId = useTvConnection()?.tvId;
  const mode = useVolumeMode();
  const status = useStore(remote.volume.state, (volume) => volume.status);

  useEffect(() => {
    if (mode !== "level") return;
    const refreshStatus = () => void remote.volume.readStatus().catch(ignoreError);
    refreshStatus();
    const timer = setInterval(refreshStatus, VOLUME_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [remote, mode, tvId]);

  return {
    mode,
    status,
    setLevel: remote.setVolumeLevel,
    stepVolume: (step) => void remote.pressKey(step > 0 ? "VOL_UP" : "VOL_DOWN"),
  };
}
