import { View } from "react-native";

import { Icon, type IconName } from "../Icon";
import { Tappable } from "../Tappable";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from "../theme";

interface ThumbnailButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** A secondary action in the top right corner of a tile. Render it beside the tile's own button. */
export function ThumbnailButton({ icon, label, onPress }: ThumbnailButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.circle}>
        <Icon name={icon} size={15} color="onImage" />
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: space.sm,
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.backdrop,
  },
}));
