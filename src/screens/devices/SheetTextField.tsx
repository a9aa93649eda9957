import { useEffect, useRef } from "react";
import { View, type TextInput as NativeTextInput, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { createThemedStyles, fontFamily, radius, space, textStyles } from "../../components/theme";
import { useAnnouncement } from "../../shared/react/useAnnouncement";

/** Android opens no keyboard for `autoFocus`, which runs before the modal's window has the focus. */
const FOCUS_DELAY_MS = 250;

type InputProps = Pick<
  TextInputProps,
  | "value"
  | "onChangeText"
  | "onSubmitEditing"
  | "maxLength"
  | "autoCapitalize"
  | "keyboardType"
  | "selectTextOnFocus"
>;

interface SheetTextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Large, spaced characters that are easy to compare with the TV. */
  isCode?: boolean;
}

export function SheetTextField({ label, hint, error, isCode, ...inputProps }: SheetTextFieldProps) {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="detailStrong" color="mutedText">
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        error={error !== undefined}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.input, isCode && styles.codeInput]}
        contentStyle={isCode && styles.codeText}
        outlineStyle={styles.outline}
      />
      {error !== undefined && (
        <AppText role="alert" variant="detailStrong" color="danger">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="detail" color="mutedText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: space.sm },
  input: { height: 48, backgroundColor: palette.page },
  codeInput: { fontSize: textStyles.headline.fontSize },
  codeText: { fontFamily: fontFamily.semibold, letterSpacing: space.sm, textAlign: "center" },
  outline: { borderRadius: radius.md },
}));
