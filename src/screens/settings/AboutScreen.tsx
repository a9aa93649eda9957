import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { BottomInset, Page, PageScrollView } from "../../components/Page";
import { BackButton, PageHeader } from "../../components/PageHeader";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { radius, space } from "../../components/theme";
import { useSystem } from "../../shared/react/systemContext";

const SECTIONS = [
  {
    caption: "privacyCaption",
    rows: [
      { name: "noAccount", icon: "person" },
      { name: "localOnly", icon: "home" },
      { name: "onDevice", icon: "lock-closed" },
    ],
  },
  {
    caption: "tvCaption",
    rows: [
      { name: "casting", icon: "play-circle" },
      { name: "mirroring", icon: "phone-portrait" },
      { name: "remote", icon: "keypad" },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appInfo } = useSystem();
  return (
    <Page
      header={<PageHeader title={t("settings.about.title")} left={<BackButton />} />}
      footer={<BottomInset />}
    >
      <PageScrollView>
        <View style={styles.identity}>
          <Image
            source={require("../../../assets/icon.png")}
            accessibilityLabel=""
            style={styles.icon}
          />
          <AppText role="heading" variant="headline">
            {t("common.appName")}
          </AppText>
          <AppText variant="detail" color="mutedText">
            {t("settings.about.version", { version: appInfo.version })}
          </AppText>
        </View>
        <AppText color="mutedText" centered>
          {t("settings.about.independence")}
        </AppText>
        {SECTIONS.map(({ caption, rows }) => (
          <RowGroup key={caption} caption={t(`settings.about.${caption}`)}>
            {rows.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`settings.about.${name}.title`)}
                detail={t(`settings.about.${name}.detail`)}
              />
            ))}
          </RowGroup>
        ))}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingTop: space.sm },
  icon: { width: 80, height: 80, marginBottom: space.md, borderRadius: radius.xl },
});
