import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useId, useLayoutEffect, type PropsWithChildren } from "react";
import { Modal } from "react-native";

import { useStore } from "../shared/react/useStore";
import { createStore } from "../shared/store";

/** In mount order. */
const mountedSheetIds = createStore<readonly string[]>([]);

export function useIsAnySheetOpen(): boolean {
  return useStore(mountedSheetIds, (ids) => ids.length > 0);
}

function useIsNewestSheet(): boolean {
  const sheetId = useId();
  useLayoutEffect(() => {
    const { getState, setState } = mountedSheetIds;
    setState([...getState(), sheetId]);
    return () => setState(getState().filter((id) => id !== sheetId));
  }, [sheetId]);
  return useStore(mountedSheetIds, (ids) => ids.at(-1) === sheetId);
}

interface SheetModalProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  /** Called for the system's Back. */
  onRequestClose(): void;
  onScreenBlur(): void;
}

/**
 * The window of a sheet. iOS refuses to present a second modal and React Native never retries, so
 * a newer sheet, such as pairing, replaces the open one until it closes.
 */
export function SheetModal({ label, onRequestClose, onScreenBlur, children }: SheetModalProps) {
  const isNewestSheet = useIsNewestSheet();

  // A finished connect or a tapped notification can navigate while a screen's sheet is open.
  const screenNavigation = useContext(NavigationContext);
  useEffect(
    () => screenNavigation?.addListener("blur", onScreenBlur),
    [screenNavigation, onScreenBlur],
  );

  if (!isNewestSheet) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
