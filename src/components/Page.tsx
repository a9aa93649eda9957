import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, MAX_CONTENT_WIDTH, space } from "./theme";
import { ToastOutlet } from "./Toast";

interface PageProps extends PropsWithChildren {
  header?: ReactNode;
  /** Laid out below the content, so it never covers any. */
  footer?: ReactNode;
}

/** The frame of every screen. Toasts appear at the bottom of the content, above `footer`. */
export function Page({ header, footer, children }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      <View style={styles.body}>
        {children}
        <ToastOutlet />
      </View>
      {footer}
    </View>
  );
}

/** A scrolling column with the gutter, centred on wide screens. */
export function PageScrollView({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollProps}
      contentContainerStyle={[styles.column, styles.scrollContent, contentContainerStyle]}
    />
  );
}

/** Holds a screen's main button clear of the home indicator. `raised` gives it the card colour. */
export function PageFooter({ raised, children }: PropsWithChildren<{ raised?: boolean }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = Math.max(isAboveTabBar ? 0 : insets.bottom + space.xs, space.gutter);
  return (
    <View style={raised && styles.raisedFooter}>
      <View style={[styles.column, styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  },
  scrollContent: { flexGrow: 1, paddingVertical: space.lg, gap: space.lg },
  footer: { paddingTop: space.md, gap: space.md },
  raisedFooter: { backgroundColor: palette.card },
}));
