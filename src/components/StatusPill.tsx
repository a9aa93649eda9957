import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { createThemedStyles, radius, space, type ColorName } from "./theme";

interface StatusPillProps {
  label: string;
  iconColor?: ColorName;
}

/** States what the TV is doing. */
export function StatusPill({ label, iconColor = "success" }: StatusPillProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.pill}>
      <Icon name="tv" size={15} color={iconColor} />
      <AppText variant="detailStrong" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: {
    maxWidth: "100%",
    minHeight: 32,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  label: { flexShrink: 1 },
}));
