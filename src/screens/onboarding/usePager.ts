import { useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Keeps `panelIndex` and a horizontal paging ScrollView, which takes `pagerProps`, in step. */
export function usePager(panelWidth: number) {
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  /** Set while `showPanel` scrolls, so that the panels it passes do not become the current one. */
  const targetIndexRef = useRef<number | null>(null);
  const [panelIndex, setPanelIndex] = useState(0);

  function clearTargetIndex() {
    targetIndexRef.current = null;
  }

  function showPanel(index: number) {
    targetIndexRef.current = index;
    setPanelIndex(index);
    pagerRef.current?.scrollTo({ x: index * panelWidth, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / panelWidth);
    if (targetIndexRef.current === null) setPanelIndex(nearestIndex);
    else if (targetIndexRef.current === nearestIndex) clearTargetIndex();
  }

  /** A rotation changes the width of the panels but keeps the scroll offset. */
  function alignPanel() {
    pagerRef.current?.scrollTo({ x: panelIndex * panelWidth, animated: false });
  }

  const pagerProps = {
    ref: pagerRef,
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onScrollBeginDrag: clearTargetIndex,
    onContentSizeChange: alignPanel,
  };
  return { panelIndex, showPanel, pagerProps };
}
