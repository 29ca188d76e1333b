import { useEffect, useState } from 'react';

import { useServices } from '@context/ServicesContext';
import { useSessionController, useUnlockState } from '@context/SessionContext';

import { useAppState } from './useAppState';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** `isAvailable` follows the phone's settings, which the user can change while away from the app. */
export function useBiometrics() {
  const { biometrics } = useServices();
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  const controller = useSessionController();
  const { isBiometricsEnabled } = useUnlockState();
  const appState = useAppState();
  const [isAvailable, setIsAvailable] = useState(false);
  const promptMessage = t('auth.biometrics.prompt');

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometrics, appState]);

  return {
    isAvailable,
    isEnabled: isBiometricsEnabled,
    disableBiometrics: controller.disableBiometrics,
    /** @returns {Promise<boolean>} Whether the user passed the prompt. */
    async enableBiometrics() {
      const cancelLabel = t('common.actions.cancel');
      const result = await controller.enableBiometrics({ promptMessage, cancelLabel });
      if (result === 'failed') showErrorMessage(t('auth.biometrics.notRecognized'));
      return result === 'success';
    },
    unlockWithBiometrics: () =>
      controller.unlockWithBiometrics({ promptMessage, cancelLabel: t('auth.biometrics.usePin') }),
  };
}
