import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Landscape } from "../../components/Landscape";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, darkPalette, radius, space } from "../../components/theme";

export interface HubTileProps {
  title: string;
  /** What the tile does, or why it is disabled. */
  detail: string;
  disabled: boolean;
  onPress(): void;
}

export function HeroTile({ title, detail, ...tappableProps }: HubTileProps) {
  const styles = useStyles();
  return (
    <Tappable {...tappableProps} aria-label={`${title}, ${detail}`} style={styles.hero}>
      <Landscape scene="daylight" />
      {tappableProps.disabled ? (
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      ) : (
        <GradientScrim />
      )}
      <View style={styles.heroContent}>
        <View style={styles.heroText}>
          <AppText variant="headline" color="onImage">
            {title}
          </AppText>
          <AppText variant="detail" color="onImage" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        {!tappableProps.disabled && (
          <View style={styles.playCircle}>
            <Icon name="play" color="miniBar" />
          </View>
        )}
      </View>
    </Tappable>
  );
}

/** Darkens the lower part of the picture, so the text keeps its contrast at any font size. */
function GradientScrim() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.35" x2="0" y2="1">
            <Stop offset={0} stopColor={darkPalette.page} stopOpacity={0} />
            <Stop offset={1} stopColor={darkPalette.page} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function FeatureTile({
  icon,
  title,
  detail,
  ...tappableProps
}: HubTileProps & { icon: IconName }) {
  const styles = useStyles();
  const { disabled } = tappableProps;
  return (
    <Tappable
      {...tappableProps}
      aria-label={`${title}, ${detail}`}
      style={[styles.card, disabled && styles.disabledCard]}
    >
      <IconTile icon={icon} size={44} color={disabled ? "mutedText" : "accent"} />
      <View>
        <AppText variant="header" color={disabled ? "mutedText" : "text"}>
          {title}
        </AppText>
        <AppText variant="detail" color="mutedText" style={styles.cardDetail}>
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: {
    aspectRatio: 16 / 9,
    justifyContent: "flex-end",
    borderRadius: radius.xl,
    overflow: "hidden",
  },
  scrim: { backgroundColor: palette.imageScrim },
  heroContent: { flexDirection: "row", alignItems: "flex-end", gap: space.md, padding: space.lg },
  heroText: { flex: 1 },
  playCircle: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    // A triangle looks centred slightly right of its geometric centre.
    paddingLeft: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.onImage,
  },
  card: {
    flex: 1,
    gap: space.md,
    padding: 14,
    paddingRight: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  disabledCard: { backgroundColor: palette.page },
  cardDetail: { fontSize: 12 },
}));
