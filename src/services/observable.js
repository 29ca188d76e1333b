export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** State that lives outside React, in the shape that `useSyncExternalStore` reads. */
export function createObservableState(initialState) {
  const { emit, subscribe } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      emit(state);
    },
  };
}
