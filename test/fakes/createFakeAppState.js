import { createEmitter } from '@services/observable';

export function createFakeAppState({ state = 'active' } = {}) {
  const emitter = createEmitter();
  return {
    getState: () => state,
    subscribe: emitter.subscribe,

    setState(value) {
      state = value;
      emitter.emit(value);
    },
  };
}
