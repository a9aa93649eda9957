import type { PropsWithChildren } from "react";
import { View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "../../components/Icon";
import { Landscape } from "../../components/Landscape";
import { createThemedStyles, radius, type SceneName } from "../../components/theme";

/** Parts are positioned on a square of this size, which is then scaled as a whole. */
export const ILLUSTRATION_SIZE = 320;

type Bounds = Pick<ViewStyle, "left" | "top" | "width" | "height">;

export function WifiIllustration() {
  return (
    <Backdrop>
      <Tv scene="sunset" left={26} top={64} width={268} height={158} />
      <Phone scene="sunset" left={222} top={168} width={80} height={144} />
      <Badge icon="wifi" left={6} top={190} />
    </Backdrop>
  );
}

export function PermissionIllustration() {
  const styles = useStyles();
  return (
    <Backdrop>
      <View style={[styles.ring, { inset: 26 }]} />
      <View style={[styles.ring, { inset: 62 }]} />
      <Phone scene="dawn" left={100} top={48} width={120} height={224} />
      <Badge icon="tv" left={14} top={64} secondary />
      <Badge icon="home" left={244} top={64} secondary />
      <Badge icon="shield-checkmark" left={186} top={214} />
    </Backdrop>
  );
}

export function IndependenceIllustration() {
  return (
    <Backdrop>
      <Tv scene="dawn" left={14} top={54} width={138} height={86} />
      <Tv scene="sunset" left={168} top={54} width={138} height={86} />
      <Tv scene="daylight" left={62} top={164} width={196} height={118} />
      <Badge icon="checkmark" left={226} top={226} />
    </Backdrop>
  );
}

function Backdrop({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.backdrop}>{children}</View>;
}

function Tv({ scene, height, ...bounds }: Bounds & { scene: SceneName }) {
  const styles = useStyles();
  return (
    <View style={[styles.part, bounds]}>
      <View style={[styles.tvFrame, { height }]}>
        <View style={styles.tvPicture}>
          <Landscape scene={scene} />
        </View>
      </View>
      <View style={styles.tvStand} />
    </View>
  );
}

function Phone({ scene, ...bounds }: Bounds & { scene: SceneName }) {
  const styles = useStyles();
  return (
    <View style={[styles.part, styles.phoneOutline, bounds]}>
      <View style={styles.phoneFrame}>
        <View style={styles.phonePicture}>
          <Landscape scene={scene} />
        </View>
      </View>
    </View>
  );
}

function Badge({ icon, secondary, ...bounds }: Bounds & { icon: IconName; secondary?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.part, styles.badgeOutline, bounds]}>
      <View style={[styles.badge, secondary && styles.secondaryBadge]}>
        <Icon name={icon} size={28} color={secondary ? "accent" : "onAccent"} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  part: { position: "absolute" },
  ring: {
    position: "absolute",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.line,
  },
  tvFrame: { padding: 7, borderRadius: radius.md, backgroundColor: palette.bezel },
  tvPicture: { flex: 1, borderRadius: 6, overflow: "hidden" },
  tvStand: {
    width: "34%",
    height: 7,
    marginTop: 6,
    alignSelf: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.bezel,
  },
  phoneOutline: { padding: 4, borderRadius: 24, backgroundColor: palette.page },
  phoneFrame: { flex: 1, padding: 5, borderRadius: radius.xl, backgroundColor: palette.bezel },
  phonePicture: { flex: 1, borderRadius: 15, overflow: "hidden" },
  badgeOutline: { padding: 4, borderRadius: radius.pill, backgroundColor: palette.page },
  badge: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  secondaryBadge: { backgroundColor: palette.card },
}));
