import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../src/components/ActionButton";
import { AppText } from "../../src/components/AppText";
import { darkPalette, DarkThemeScope, radius, space } from "../../src/components/theme";
import type { TvState } from "../rpc/types";
import { useHost } from "./hostContext";

/** What a TV asks its viewer. Renders nothing when the TV shows no dialog. */
export function TvDialogCard({ tv: { name, dialog } }: { tv: TvState }) {
  const { answerTvPrompt } = useHost().controls;
  if (!dialog) return null;
  return (
    <DarkThemeScope>
      <View role="region" aria-label={`On the screen of ${name}`} style={styles.card}>
        <AppText variant="detail" color="mutedText" centered numberOfLines={1}>
          {dialog.kind === "code" ? `${name} shows the code` : `${name} asks`}
        </AppText>
        {dialog.kind === "code" ? (
          <AppText variant="display" centered tabular style={styles.code}>
            {dialog.code}
          </AppText>
        ) : (
          <>
            <AppText variant="header" centered>
              Allow {dialog.clientName} to use this TV?
            </AppText>
            <View style={styles.buttons}>
              <ActionButton
                compact
                variant="secondary"
                label="Deny"
                onPress={() => answerTvPrompt(name, false)}
                style={styles.button}
              />
              <ActionButton
                compact
                label="Allow"
                onPress={() => answerTvPrompt(name, true)}
                style={styles.button}
              />
            </View>
          </>
        )}
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 320,
    padding: space.lg,
    gap: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: darkPalette.line,
    backgroundColor: darkPalette.card,
  },
  code: { letterSpacing: 8, paddingLeft: 8 },
  buttons: { flexDirection: "row", gap: space.sm, marginTop: space.sm },
  button: { flex: 1 },
});
