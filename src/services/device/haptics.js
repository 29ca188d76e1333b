import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor must not fail the action that the feedback accompanies.
const ignoreError = () => {};

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
  notifySelection: () => selectionAsync().catch(ignoreError),
};
