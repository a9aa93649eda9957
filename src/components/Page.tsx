import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { useIsAnySheetOpen } from "./SheetModal";
import { createThemedStyles, MAX_CONTENT_WIDTH, space } from "./theme";
import { ToastOutlet, type ToastEdge } from "./Toast";

interface PageProps extends PropsWithChildren {
  header?: ReactNode;
  /** Laid out below the content, so it never covers any. */
  footer?: ReactNode;
  /** The edge of the content at which toasts appear: the one without the main controls. */
  toastEdge?: ToastEdge;
}

/** The frame of every screen. The focused page shows the toast, so it survives navigation. */
export function Page({ header, footer, toastEdge = "bottom", children }: PageProps) {
  const isFocused = useIsFocused();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <DoubleTapGuard isVisible={isFocused}>{header}</DoubleTapGuard>
      <View style={styles.body}>
        {children}
        {isFocused && <PageToastOutlet edge={toastEdge} />}
      </View>
      <DoubleTapGuard isVisible={isFocused}>{footer}</DoubleTapGuard>
    </View>
  );
}

/** An open sheet shows the toast itself. */
function PageToastOutlet({ edge }: { edge: ToastEdge }) {
  return useIsAnySheetOpen() ? null : <ToastOutlet edge={edge} />;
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

/** The width that PageScrollView gives its children. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * space.gutter;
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

/** The footer of a stack page that has no other, so that toasts stay clear of the system's bar. */
export function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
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
