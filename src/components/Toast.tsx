import { AccessibilityInfo, View } from "react-native";

import { createRequiredContext } from "../shared/react/createRequiredContext";
import { useStore } from "../shared/react/useStore";
import { createStore } from "../shared/store";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";
import { createThemedStyles, DarkThemeScope, MAX_CONTENT_WIDTH, radius, space } from "./theme";

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 7_000;

interface ToastAction {
  label: string;
  onPress(): void;
}

/** Holds the one visible toast. A new toast replaces the current one. */
export function createToaster() {
  const store = createStore<{ message: string; action?: ToastAction } | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hideToast() {
    clearTimeout(timer);
    store.setState(null);
  }

  /** Returns a function that hides this toast, unless another has replaced it. */
  function showToast(message: string, action?: ToastAction): () => void {
    const toast = { message, action };
    clearTimeout(timer);
    timer = setTimeout(hideToast, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    store.setState(toast);
    AccessibilityInfo.announceForAccessibility(message);
    return () => {
      if (store.getState() === toast) hideToast();
    };
  }

  return { store, showToast, hideToast };
}

export const [ToasterProvider, useToaster] =
  createRequiredContext<ReturnType<typeof createToaster>>("Toaster");

export type ToastEdge = "top" | "bottom";

/** Draws the current toast over its parent, along `edge`. */
export function ToastOutlet({ edge }: { edge: ToastEdge }) {
  return (
    <DarkThemeScope>
      <Toast edge={edge} />
    </DarkThemeScope>
  );
}

function Toast({ edge }: { edge: ToastEdge }) {
  const styles = useStyles();
  const { store, hideToast } = useToaster();
  const toast = useStore(store);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { [edge]: space.md }]}>
      <View role="status" style={[styles.toast, !action && styles.ignoresTouches]}>
        <AppText variant="detailStrong" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            variant="label"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH - 2 * space.gutter,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.muted,
  },
  ignoresTouches: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
}));
