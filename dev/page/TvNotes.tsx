import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";

import { space } from "../../src/components/theme";
import { useSimulationState } from "./hostContext";
import { TvDialogCard } from "./TvDialogCard";

/** react-native-web draws modals, and so the app's pairing sheet, at 9999. */
const ABOVE_MODALS_Z_INDEX = 10_000;

/** Shows what the TVs ask when the window has no room for a TV. */
export function TvNotes() {
  const { tvs } = useSimulationState();
  return createPortal(
    <View style={styles.notes}>
      {tvs.map((tv) => (
        <TvDialogCard key={tv.name} tv={tv} />
      ))}
    </View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  notes: {
    position: "absolute",
    top: space.md,
    width: "100%",
    alignItems: "center",
    gap: space.sm,
    zIndex: ABOVE_MODALS_Z_INDEX,
    pointerEvents: "box-none",
  },
});
