import { useWindowDimensions, View } from "react-native";

import { createThemedStyles, space } from "../../src/components/theme";

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 40;
const BEZEL_WIDTH = 9;
const FRAME_WIDTH = SCREEN_WIDTH + 2 * BEZEL_WIDTH;
const FRAME_HEIGHT = SCREEN_HEIGHT + 2 * BEZEL_WIDTH;

/** An iframe gives the app a window of its own, for its modals and its layout. */
export function PhoneFrame() {
  const styles = useStyles();
  const scale = Math.min((useWindowDimensions().height - 2 * space.lg) / FRAME_HEIGHT, 1);
  return (
    <View style={{ width: FRAME_WIDTH * scale, height: FRAME_HEIGHT * scale }}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        <iframe
          title="Phone"
          src="/?view=phone"
          width={SCREEN_WIDTH}
          height={SCREEN_HEIGHT}
          style={{ border: 0, borderRadius: SCREEN_RADIUS }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    width: FRAME_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: palette.bezel,
    transformOrigin: "top left",
  },
}));
