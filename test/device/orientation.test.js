import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { orientation } from '@services/device/orientation';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: jest.requireActual('expo-screen-orientation').OrientationLock,
  lockAsync: jest.fn(),
}));

test('allows both landscape directions', async () => {
  await orientation.lockLandscape();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
});

test('allows only upright portrait', async () => {
  await orientation.lockPortrait();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});
