import Ionicons from "@expo/vector-icons/Ionicons";
import type { CSSProperties } from "react";

import { darkPalette, fontFamily, lightPalette } from "../../src/components/theme";
import { useStore } from "../../src/shared/react/useStore";
import type { WifiMonitor } from "../../src/shared/system";

export const SYSTEM_BAR_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

/** The status bar and home indicator. Their colour follows the app's `setSystemTheme`. */
export function SystemBars({ wifi }: { wifi: WifiMonitor }) {
  const isWifiOn = useStore(wifi, ({ address }) => address !== null);
  return (
    <div aria-hidden style={styles.overlay}>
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
    color: `light-dark(${lightPalette.text}, ${darkPalette.text})`,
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
