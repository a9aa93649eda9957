import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../src/components/AppText";
import { darkPalette, radius, space } from "../../src/components/theme";
import type { RemoteKey } from "../../src/tv/types";
import { useHost } from "./hostContext";

const DISPLAY_DURATION_MS = 1_200;

/** Names each remote key as it arrives, since some change nothing else on the TV. */
export function TvKeyIndicator({ tvName }: { tvName: string }) {
  const host = useHost();
  const [key, setKey] = useState<RemoteKey | null>(null);

  useEffect(() => {
    let hideTimer: number | undefined;
    const unsubscribe = host.subscribe((event) => {
      if (event.type !== "keyReceived" || event.tvName !== tvName) return;
      setKey(event.key);
      clearTimeout(hideTimer);
      hideTimer = window.setTimeout(() => setKey(null), DISPLAY_DURATION_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(hideTimer);
    };
  }, [host, tvName]);

  return (
    key && (
      <AppText variant="detailStrong" style={styles.indicator}>
        {key.replace("_", " ")}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: "absolute",
    top: space.lg,
    right: space.lg,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: darkPalette.imageScrim,
  },
});
