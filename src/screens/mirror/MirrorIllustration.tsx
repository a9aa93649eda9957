import { View } from "react-native";

import { Icon } from "../../components/Icon";
import { Landscape } from "../../components/Landscape";
import { Spinner } from "../../components/Spinner";
import { createThemedStyles, radius, space } from "../../components/theme";

/** From the bottom of the TV to the bottom of its stand. */
const STAND_OFFSET = 15;

interface MirrorIllustrationProps {
  content: "phoneScreen" | "spinner" | "noSignal";
}

/** A drawn TV. It takes the height that the page has left over. */
export function MirrorIllustration({ content }: MirrorIllustrationProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.content}>
        <View style={styles.tv}>
          {content === "spinner" && <Spinner size="large" color="onImage" />}
          {content === "noSignal" && <Icon name="eye-off" size={32} color="onImage" />}
          {content === "phoneScreen" && (
            <View style={styles.phoneScreen}>
              <Landscape scene="dawn" />
            </View>
          )}
          <View style={styles.stand} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flexGrow: 1, minHeight: 84, maxHeight: 198, marginVertical: space.xs },
  content: { position: "absolute", inset: 0, alignItems: "center", paddingBottom: STAND_OFFSET },
  tv: {
    flex: 1,
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.lg,
    backgroundColor: palette.bezel,
  },
  phoneScreen: { height: "89%", aspectRatio: 9 / 19, borderRadius: 4, overflow: "hidden" },
  stand: {
    position: "absolute",
    bottom: -STAND_OFFSET,
    width: "30%",
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.bezel,
  },
}));
