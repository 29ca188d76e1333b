import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@context/ServicesContext';

import { useTranslation } from './useTranslation';

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { haptics } = useServices();
  const { translateError } = useTranslation();

  function showErrorMessage(message) {
    haptics.notifyError();
    showToast('error', message, 6000);
  }

  return {
    showSuccess(message) {
      haptics.notifySuccess();
      showToast('success', message, 2500);
    },
    showErrorMessage,
    /** @param {{ code?: string }} error */
    showError: (error) => showErrorMessage(translateError(error.code)),
  };
}
