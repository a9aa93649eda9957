import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { space, type ColorName } from "./theme";

interface StatusMessageProps extends PropsWithChildren {
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** An empty, denied or error state. `children` go between the message and the button. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}: StatusMessageProps) {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.icon}>
          <IconTile round icon={icon} size={96} color={iconColor} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="headline" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="mutedText" centered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && <ActionButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.lg,
  },
  icon: { alignItems: "center" },
  text: { gap: space.sm },
});
