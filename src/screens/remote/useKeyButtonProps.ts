import { useEffect, useRef } from "react";

import type { TappableProps } from "../../components/Tappable";
import { useRemote } from "../../features/remote/context";
import { useIsKeyAvailable } from "../../features/remote/hooks";
import { getRepeatDelay, startKeyRepeat } from "../../features/remote/keyRepeater";
import type { RemoteKey } from "../../tv/types";

/** The keys that have a translated name; digits are their own label. */
export type NamedKey = Exclude<RemoteKey, `NUM_${number}`>;

/** Press and hold handlers for the button of `key`. */
export function useKeyButtonProps(key: RemoteKey): TappableProps {
  const { pressKey } = useRemote();
  const disabled = !useIsKeyAvailable(key);
  const stopRepeatRef = useRef<() => void>(undefined);
  useEffect(() => () => stopRepeatRef.current?.(), [disabled]);

  const pressProps = { disabled, onPress: () => void pressKey(key) };
  const repeatDelayMs = getRepeatDelay(key);
  if (repeatDelayMs === null) return pressProps;
  return {
    ...pressProps,
    delayLongPress: repeatDelayMs,
    onLongPress: () => (stopRepeatRef.current = startKeyRepeat(key, pressKey)),
    onPressOut: () => stopRepeatRef.current?.(),
  };
}
