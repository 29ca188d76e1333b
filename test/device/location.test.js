import { getCurrentPositionAsync } from 'expo-location';

import { location } from '@services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.useFakeTimers();

test('returns the current coordinates', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -23.5, longitude: -46.6 } });

  expect(await location.getCoordinates()).toEqual({ lat: -23.5, lng: -46.6 });
});

test('rejects when no position arrives in 20 seconds', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const coordinates = location.getCoordinates();
  jest.advanceTimersByTime(20_000);

  await expect(coordinates).rejects.toThrow('No position within 20000 ms');
});

test('reads the foreground permission', async () => {
  expect(await location.getPermission()).toBe('undetermined');
});

test('returns the answer to a permission request', async () => {
  expect(await location.requestPermission()).toBe('denied');
});
