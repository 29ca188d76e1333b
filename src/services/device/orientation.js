import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export const orientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  // PORTRAIT includes upside down, which iPhones without a home button reject.
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
