import { StyleSheet, View } from "react-native";

import { AppText } from "../../src/components/AppText";
import { Icon, type IconName } from "../../src/components/Icon";
import { createThemedStyles, DarkThemeScope, radius, space } from "../../src/components/theme";
import type { TvState } from "../rpc/types";
import { useSimulationState } from "./hostContext";
import { TvDialogCard } from "./TvDialogCard";
import { TvKeyIndicator } from "./TvKeyIndicator";
import { TvPicture } from "./TvPicture";

function describeTv({ isPoweredOn, playback: { state, media } }: TvState, isActive: boolean) {
  if (!isPoweredOn) return "Switched off";
  if (!isActive) return "Pick a TV on the phone, and it appears here";
  if (!media || state === "ended") return "Home menu";
  if (state === "failed") return "Playback error";
  if (media.kind === "live") return "Mirroring the phone";
  if (media.kind === "photo") return `Showing ${media.title}`;
  return `${state === "paused" ? "Paused:" : "Playing"} ${media.title}`;
}

function Readout({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={useStyles().readout}>
      <Icon name={icon} size={16} color="accent" />
      <AppText variant="detailStrong" tabular>
        {text}
      </AppText>
    </View>
  );
}

export function TvPanel({ tv }: { tv: TvState }) {
  const styles = useStyles();
  const isActive = useSimulationState().activeTvName === tv.name;
  return (
    <View role="region" aria-label="Simulated TV">
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {tv.name}
          </AppText>
          <AppText variant="detail" color="mutedText" numberOfLines={1}>
            Simulated TV · {describeTv(tv, isActive)}
          </AppText>
        </View>
        <Readout icon="tv" text={`Channel ${tv.channel}`} />
        <Readout
          icon={tv.isMuted ? "volume-mute" : "volume-medium"}
          text={tv.isMuted ? "Muted" : `Volume ${tv.volume}`}
        />
      </View>
      <View style={styles.bezel}>
        <View style={styles.screen}>
          {tv.isPoweredOn && (
            <DarkThemeScope>
              <TvPicture tv={tv} />
              <TvKeyIndicator tvName={tv.name} />
            </DarkThemeScope>
          )}
          {tv.dialog && (
            <View style={[StyleSheet.absoluteFill, styles.dialogBackdrop]}>
              <TvDialogCard tv={tv} />
            </View>
          )}
        </View>
      </View>
      <View style={styles.stand} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { flexDirection: "row", alignItems: "center", gap: space.sm, marginBottom: space.md },
  title: { flex: 1 },
  readout: {
    height: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  bezel: { padding: space.sm, borderRadius: radius.lg, backgroundColor: palette.bezel },
  screen: {
    aspectRatio: 16 / 9,
    borderRadius: radius.sm,
    overflow: "hidden",
    backgroundColor: "black",
  },
  dialogBackdrop: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.imageScrim,
  },
  stand: {
    width: "28%",
    height: 7,
    marginTop: 6,
    alignSelf: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.bezel,
  },
}));
