import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { RoundButton } from "./RoundButton";
import { SheetModal } from "./SheetModal";
import { createThemedStyles, MAX_CONTENT_WIDTH, radius, space } from "./theme";
import { ToastOutlet } from "./Toast";

const ENTRY_OFFSET = 48;
const ENTRY_ANIMATION_MS = 180;
const DISMISS_DRAG_DISTANCE = 72;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** One sentence under the title. */
  message?: string;
  onClose(): void;
  /** Set to false when `children` is itself a list that scrolls. */
  scrollable?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, message, onClose, scrollable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_ANIMATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The panel always returns, because onClose can ask a question instead of unmounting it.
      offset.set(withTiming(0, { duration: ENTRY_ANIMATION_MS }));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  const content = (
    <>
      {message !== undefined && <AppText color="mutedText">{message}</AppText>}
      {children}
    </>
  );

  return (
    <SheetModal label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <DoubleTapGuard style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </DoubleTapGuard>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.container, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}>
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
              onPress={onClose}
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
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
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
