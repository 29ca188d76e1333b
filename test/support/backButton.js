import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { registerCleanup } from './cleanup';

/** Call before the app mounts. Returns a function that presses Android's back button. */
export function installBackButton() {
  const handlers = new Set();
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  registerCleanup(() => spy.mockRestore());

  // Android calls the newest handler first, and stops at the first that returns true.
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}
