import { haptics } from '@services/device/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: () => Promise.reject(new Error('Haptics are unavailable')),
  selectionAsync: () => Promise.reject(new Error('Haptics are unavailable')),
}));

test.each(Object.keys(haptics))('%s resolves on a phone without haptics', async (methodName) => {
  await expect(haptics[methodName]()).resolves.toBeUndefined();
});
