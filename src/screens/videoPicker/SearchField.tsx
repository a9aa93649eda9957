import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { RoundButton } from "../../components/RoundButton";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  space,
  textStyles,
  usePalette,
} from "../../components/theme";

export function SearchField({ text, onChange }: { text: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t("library.picker.search")}
        placeholder={t("library.picker.search")}
        placeholderTextColor={palette.mutedText}
        selectionColor={palette.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="mutedText" />
      </View>
      {text !== "" && (
        <RoundButton
          icon="close-circle"
          iconSize={18}
          color="mutedText"
          label={t("library.picker.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { justifyContent: "center", marginTop: 14, marginHorizontal: space.gutter },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 38,
    paddingRight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    borderRadius: radius.md,
    backgroundColor: palette.muted,
    outlineColor: palette.accent,
    color: palette.text,
    // A line height would push the text off centre in an iOS text field.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  searchIcon: { position: "absolute", left: space.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
}));
