import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusMessage } from "../components/StatusMessage";
import { createThemedStyles, space } from "../components/theme";

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <StatusMessage
        icon="alert-circle-outline"
        iconColor="danger"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.action"), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, padding: space.gutter, backgroundColor: palette.page },
}));
