import { View } from "react-native";

import { useAnnouncement } from "../shared/react/useAnnouncement";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TextButton } from "./TextButton";
import { createThemedStyles, radius, space } from "./theme";

interface NoticeBannerProps {
  icon: IconName;
  tone: "accent" | "warning" | "danger";
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function NoticeBanner({ icon, tone, title, detail, action }: NoticeBannerProps) {
  const styles = useStyles();
  useAnnouncement(tone === "accent" ? undefined : title);
  return (
    <View role="alert" style={[styles.banner, tone === "danger" && styles.dangerBanner]}>
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="mutedText">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <TextButton variant="detailStrong" label={action.label} onPress={action.onPress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.muted,
  },
  dangerBanner: { backgroundColor: palette.dangerFill },
  text: { flex: 1, marginLeft: space.md, marginRight: space.xs },
}));
