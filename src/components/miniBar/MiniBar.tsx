import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCasting } from "../../features/casting/context";
import { useSession } from "../../features/casting/hooks";
import { useDeviceManager } from "../../features/devices/context";
import { useTvConnection } from "../../features/devices/hooks";
import { BottomInset } from "../Page";
import { PlayPauseButton } from "../PlayPauseButton";
import { TextButton } from "../TextButton";
import { DarkThemeScope, space, usePalette } from "../theme";
import { MiniBarSummary } from "./MiniBarSummary";
import { ProgressLine } from "./ProgressLine";

/** The connected TV and the current session. `safeArea` is for a bar at the bottom of the screen. */
export const MiniBar = memo(function MiniBar({ safeArea }: { safeArea?: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { engine } = useCasting();
  const deviceManager = useDeviceManager();
  const connection = useTvConnection();
  const session = useSession();

  // A failed session outlives its connection, and the bar is the way back to Retry.
  const tvName = connection?.name ?? session?.tvName;
  if (tvName === undefined) return safeArea ? <BottomInset /> : null;
  const hasVideo = session?.kind === "video" && session.status !== "error";

  return (
    <View
      testID="mini-bar"
      style={{
        backgroundColor: palette.miniBar,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: safeArea ? insets.bottom : 0,
      }}
    >
      <DarkThemeScope>
        <View style={styles.row}>
          <MiniBarSummary tvName={tvName} session={session} />
          {hasVideo && <PlayPauseButton session={session} />}
          <TextButton
            variant="detailStrong"
            color="mutedText"
            label={t(connection ? "playback.miniBar.disconnect" : "common.stop")}
            onPress={connection ? deviceManager.disconnect : engine.stop}
          />
          {hasVideo && <ProgressLine />}
        </View>
      </DarkThemeScope>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingRight: space.sm,
  },
});
