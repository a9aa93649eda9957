import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createRequiredContext } from "../shared/react/createRequiredContext";
import { AppText } from "./AppText";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { RoundButton } from "./RoundButton";
import { SheetModal } from "./SheetModal";
import { createThemedStyles, MAX_CONTENT_WIDTH, radius, space } from "./theme";
import { ToastOutlet } from "./Toast";
import { useSheetAnimation, type SheetCloseOptions } from "./useSheetAnimation";

const [DismissSheetProvider, useDismissSheet] =
  createRequiredContext<() => boolean>("DismissSheet");
export { useDismissSheet };

interface SheetProps extends PropsWithChildren, SheetCloseOptions {
  title: string;
  /** One sentence under the title. */
  message?: string;
  /** Set to false when `children` is itself a list that scrolls. */
  scrollable?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  message,
  onClose,
  needsCloseConfirmation,
  scrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backdropStyle, panelStyle, measurePanel, dragGesture, dismissSheet } = useSheetAnimation({
    onClose,
    needsCloseConfirmation,
  });

  const content = (
    <DismissSheetProvider value={dismissSheet}>
      {message !== undefined && <AppText color="mutedText">{message}</AppText>}
      {children}
    </DismissSheetProvider>
  );

  return (
    <SheetModal label={title} onRequestClose={dismissSheet} onScreenBlur={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <DoubleTapGuard style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
        </DoubleTapGuard>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={dismissSheet}
          style={[styles.container, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View
            onLayout={measurePanel}
            style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <RoundButton
              icon="close"
              color="mutedText"
              label={t("common.close")}
              onPress={dismissSheet}
              style={styles.closeButton}
            />
            {scrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {content}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrinkable]}>{content}</View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <View style={[styles.toastArea, { top: insets.top }]}>
          <ToastOutlet edge="top" />
        </View>
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: palette.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  toastArea: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
  },
  header: { paddingTop: space.sm, paddingBottom: space.md, gap: space.lg },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.line,
  },
  title: { paddingLeft: space.gutter, paddingRight: 56 },
  closeButton: { position: "absolute", top: 19, right: space.sm },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter, gap: space.md },
  shrinkable: { flexShrink: 1 },
}));
