import { createEmitter, type Unsubscribe } from "./emitter";

/** Observable state that lives outside React, so it keeps working with no screen mounted. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: (state: State, previousState: State) => void): Unsubscribe;
}

export interface Store<State> extends ReadableStore<State> {
  /** Notifies subscribers synchronously, unless `nextState` is identical to the current state. */
  setState(nextState: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  const changes = createEmitter<State>();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: (listener) => changes.subscribe((previousState) => listener(state, previousState)),
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      const previousState = state;
      state = nextState;
      changes.emit(previousState);
    },
  };
}
