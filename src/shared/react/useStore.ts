import { useSyncExternalStore } from "react";

import type { ReadableStore } from "../store";

/** Re-renders when the selected value changes. `select` must not allocate a new object. */
export function useStore<State>(store: ReadableStore<State>): State;
export function useStore<State, Selected>(
  store: ReadableStore<State>,
  select: (state: State) => Selected,
): Selected;
export function useStore<State>(
  store: ReadableStore<State>,
  select: (state: State) => unknown = (state) => state,
) {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
