import { setItemAsync } from 'expo-secure-store';

import { preferences } from '@services/device/preferences';
import { secureStore } from '@services/device/secureStore';

jest.mock('expo-secure-store', () => {
  const storage = require('../fakes/createFakeStorage').createFakeStorage();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: storage.getItem,
    setItemAsync: jest.fn(storage.setItem),
    deleteItemAsync: storage.deleteItem,
  };
});

describe.each(Object.entries({ preferences, secureStore }))('%s', (_name, storage) => {
  test('returns a stored value', async () => {
    await storage.setItem('key', 'value');

    expect(await storage.getItem('key')).toBe('value');
  });

  test('returns null for a deleted value', async () => {
    await storage.setItem('key', 'value');

    await storage.deleteItem('key');

    expect(await storage.getItem('key')).toBeNull();
  });
});

test('secureStore keeps values on this device only', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this-device-only' });
});
