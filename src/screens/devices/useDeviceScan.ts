import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useDeviceManager } from "../../features/devices/context";
import { SCAN_DURATION_MS } from "../../features/devices/deviceManager";
import { useSystem } from "../../shared/react/systemContext";
import { useStore } from "../../shared/react/useStore";

/**
 * Scans for as long as the screen is focused. `isSearching` covers only the first 10 s of a scan
 * or rescan, after which an empty list is reported as "No devices found".
 */
export function useDeviceScan() {
  const manager = useDeviceManager();
  const networkAccess = useStore(manager.networkAccess);
  const hasWifi = useStore(useSystem().wifi, (wifi) => wifi.address !== null);
  const canScan = hasWifi && networkAccess !== "denied";
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timer.current);
    setHasTimedOut(false);
    timer.current = setTimeout(() => setHasTimedOut(true), SCAN_DURATION_MS);
  }, []);

  useFocusEffect(manager.holdScan);
  useFocusEffect(
    useCallback(() => {
      if (canScan) restartTimeout();
      return () => clearTimeout(timer.current);
    }, [canScan, restartTimeout]),
  );

  function rescan() {
    manager.rescan();
    restartTimeout();
  }

  return { networkAccess, isSearching: canScan && !hasTimedOut, rescan };
}
