import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { createThemedStyles, type ColorName } from "./theme";

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  round?: boolean;
}

export function IconTile({ icon, size = 36, color = "accent", round }: IconTileProps) {
  const styles = useStyles();
  const borderRadius = round ? size / 2 : Math.round(size * 0.27);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <Icon name={icon} size={Math.round(size * (round ? 0.46 : 0.54))} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: palette.muted },
}));
