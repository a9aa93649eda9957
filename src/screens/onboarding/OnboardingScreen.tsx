import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Page, PageFooter, PageScrollView } from "../../components/Page";
import { createThemedStyles, radius, space } from "../../components/theme";
import { useSettingsStore } from "../../features/settings/context";
import {
  ILLUSTRATION_SIZE,
  IndependenceIllustration,
  PermissionIllustration,
  WifiIllustration,
} from "./Illustrations";
import { usePager } from "./usePager";

const PANELS = [
  { name: "wifi", Illustration: WifiIllustration },
  { name: "permission", Illustration: PermissionIllustration },
  { name: "independence", Illustration: IndependenceIllustration },
] as const;

const ILLUSTRATION_HEIGHT_RATIO = 0.38;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateSettings } = useSettingsStore();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const panelWidth = window.width - insets.left - insets.right;
  const { panelIndex, showPanel, pagerProps } = usePager(panelWidth);
  const illustrationSize = window.height * ILLUSTRATION_HEIGHT_RATIO;
  const isLastPanel = panelIndex === PANELS.length - 1;

  function showNextPanel() {
    if (isLastPanel) updateSettings({ onboardingDone: true });
    else showPanel(panelIndex + 1);
  }

  return (
    <Page
      footer={
        <PageFooter>
          <View
            accessible
            role="img"
            aria-label={t("onboarding.progress", { step: panelIndex + 1, total: PANELS.length })}
            style={styles.dots}
          >
            {PANELS.map(({ name }, index) => (
              <View key={name} style={[styles.dot, index === panelIndex && styles.activeDot]} />
            ))}
          </View>
          <ActionButton
            label={t(isLastPanel ? "onboarding.start" : "onboarding.next")}
            onPress={showNextPanel}
          />
        </PageFooter>
      }
    >
      <ScrollView
        {...pagerProps}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={{ marginTop: insets.top }}
      >
        {PANELS.map(({ name, Illustration }) => (
          <PageScrollView
            key={name}
            style={{ width: panelWidth }}
            contentContainerStyle={styles.panel}
          >
            <View style={[styles.illustration, { height: illustrationSize }]}>
              <View style={{ transform: [{ scale: illustrationSize / ILLUSTRATION_SIZE }] }}>
                <Illustration />
              </View>
            </View>
            <View style={styles.text}>
              <AppText role="heading" variant="display" centered>
                {t(`onboarding.${name}.title`)}
              </AppText>
              <AppText color="mutedText" centered>
                {t(`onboarding.${name}.message`)}
              </AppText>
            </View>
          </PageScrollView>
        ))}
      </ScrollView>
    </Page>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { justifyContent: "center", gap: space.xl + space.sm },
  illustration: { marginTop: space.xl, alignItems: "center", justifyContent: "center" },
  // The minimum height keeps the illustrations level when one message wraps to a further line.
  text: { minHeight: 152, maxWidth: 400, alignSelf: "center", gap: space.md },
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, marginBottom: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.line },
  activeDot: { width: 22, backgroundColor: palette.accent },
}));
