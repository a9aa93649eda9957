import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Tappable } from "./Tappable";
import { space } from "./theme";

export interface RowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?(): void;
  onPressIn?(): void;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
  onPressIn,
  ...accessibilityProps
}: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={destructive ? "danger" : "accent"} />)}
      <View style={styles.text}>
        <AppText variant="title" color={destructive ? "danger" : "text"}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="mutedText">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable
      {...accessibilityProps}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

/** Holds a full-width control under a row. */
export function RowAccessory({ children }: PropsWithChildren) {
  return <View style={styles.accessory}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  accessory: { paddingHorizontal: 14, paddingBottom: 14 },
});
