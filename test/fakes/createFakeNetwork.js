import { createEmitter } from '@services/observable';

/** What the phone reports about its connection. It does not block HTTP requests. */
export function createFakeNetwork({ isConnected = true } = {}) {
  const emitter = createEmitter();
  return {
    isConnected: async () => isConnected,
    subscribe: emitter.subscribe,

    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}
