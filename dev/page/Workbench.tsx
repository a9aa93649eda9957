import { ScrollView, useWindowDimensions, View } from "react-native";

import { StatusMessage } from "../../src/components/StatusMessage";
import { createThemedStyles, space } from "../../src/components/theme";
import { useSimulationState } from "./hostContext";
import { PhoneFrame } from "./PhoneFrame";
import { Switches } from "./Switches";
import { TvPanel } from "./TvPanel";

const MIN_COLUMN_WIDTH = 570;
const MAX_COLUMN_WIDTH = 960;
/** The height of everything in the column except the TV's screen. */
const CONTROLS_HEIGHT = 385;

/** The page in a wide window: the phone, the connected TV and the switches. */
export function Workbench() {
  const styles = useStyles();
  const { tvs, activeTvName, isLan } = useSimulationState();
  const tv = tvs.find(({ name }) => name === activeTvName) ?? tvs[0];
  const fittingWidth = ((useWindowDimensions().height - CONTROLS_HEIGHT) * 16) / 9;
  const maxWidth = Math.min(Math.max(fittingWidth, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
  return (
    <View role="main" style={styles.page}>
      <PhoneFrame />
      <ScrollView style={[styles.column, { maxWidth }]} contentContainerStyle={styles.content}>
        {tv && <TvPanel key={tv.name} tv={tv} />}
        {isLan && (
          <StatusMessage
            icon="tv"
            title="Using your own network"
            message="The phone finds the real TVs on this computer’s network. Pick one under Devices."
          />
        )}
        <Switches tv={tv} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: "4%",
    paddingHorizontal: space.xl,
    backgroundColor: palette.page,
  },
  column: { maxHeight: "100%", flexBasis: 0 },
  content: { paddingVertical: space.lg, gap: space.lg },
}));
