import { View } from "react-native";

import { Icon } from "../../components/Icon";
import { Landscape } from "../../components/Landscape";
import { useContentWidth } from "../../components/Page";
import { Spinner } from "../../components/Spinner";
import { createThemedStyles, radius, space } from "../../components/theme";

/** From the bottom of the TV to the bottom of its stand. */
const STAND_OFFSET = 15;
const BEZEL_WIDTH = 4;
const TV_ASPECT_RATIO = 16 / 9;
const MAX_WIDTH_RATIO = 0.92;

interface MirrorIllustrationProps {
  content: "phoneScreen" | "spinner" | "noSignal";
}

/** A drawn TV. It takes the height that the page has left over. */
export function MirrorIllustration({ content }: MirrorIllustrationProps) {
  const styles = useStyles();
  const maxHeight = (useContentWidth() * MAX_WIDTH_RATIO) / TV_ASPECT_RATIO + STAND_OFFSET;
  return (
    <View style={[styles.container, { maxHeight }]}>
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
  container: { flexGrow: 1, minHeight: 84, marginVertical: space.xs },
  content: { position: "absolute", inset: 0, alignItems: "center", paddingBottom: STAND_OFFSET },
  tv: {
    flex: 1,
    aspectRatio: TV_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    borderWidth: BEZEL_WIDTH,
    borderColor: palette.bezel,
    backgroundColor: palette.blankScreen,
  },
  phoneScreen: { height: "100%", aspectRatio: 9 / 19, overflow: "hidden" },
  stand: {
    position: "absolute",
    bottom: -(STAND_OFFSET + BEZEL_WIDTH),
    width: "30%",
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.bezel,
  },
}));
