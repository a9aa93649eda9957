import Ionicons from "@expo/vector-icons/Ionicons";
import type { CSSProperties } from "react";

import { fontFamily } from "../../src/components/theme";
import { useStore } from "../../src/shared/react/useStore";
import type { WifiMonitor } from "../../src/shared/system";
import { SYSTEM_BAR_INSETS } from "./systemBarInsets";

/** The status bar and home indicator. They invert whatever the app draws below them. */
export function SystemBars({ wifi }: { wifi: WifiMonitor }) {
  const isWifiOn = useStore(wifi, ({ address }) => address !== null);
  return (
    <div id="system-bars" aria-hidden style={styles.overlay}>
      <div style={styles.statusBar}>
        <span style={styles.clock}>9:41</span>
        <Ionicons name="cellular" size={15} color="currentColor" />
        {isWifiOn && <Ionicons name="wifi" size={17} color="currentColor" />}
        <Ionicons name="battery-full" size={24} color="currentColor" />
      </div>
      <div style={styles.homeIndicator} />
    </div>
  );
}

const styles = {
  overlay: {
    position: "fixed",
    inset: 0,
    pointerEvents: "none",
    color: "white",
    mixBlendMode: "difference",
  },
  statusBar: {
    height: SYSTEM_BAR_INSETS.top,
    padding: "4px 28px 0 36px",
    display: "flex",
    alignItems: "center",
    gap: 6,
  },
  clock: { flex: 1, font: `15px ${fontFamily.semibold}` },
  homeIndicator: {
    position: "absolute",
    inset: "auto 33% 8px",
    height: 5,
    borderRadius: 3,
    background: "currentColor",
  },
} satisfies Record<string, CSSProperties>;
