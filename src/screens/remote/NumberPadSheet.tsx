import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Sheet } from "../../components/Sheet";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius, space } from "../../components/theme";
import { useKeyButtonProps } from "./useKeyButtonProps";

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0] as const;

export function NumberPadSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t("remote.numbers")} onClose={onClose}>
      <View style={styles.grid}>
        {DIGITS.map((digit) => (
          <DigitKey key={digit} digit={digit} />
        ))}
      </View>
    </Sheet>
  );
}

function DigitKey({ digit }: { digit: (typeof DIGITS)[number] }) {
  const styles = useStyles();
  return (
    <Tappable {...useKeyButtonProps(`NUM_${digit}`)} style={styles.cell}>
      <View style={styles.key}>
        <AppText variant="headline" tabular>
          {digit}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -space.xs,
  },
  cell: { width: "33.3%", padding: space.xs },
  key: {
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: palette.muted,
  },
}));
