import { getFirstName } from '@soleira/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useUnlockState } from '@context/SessionContext';
import { useCurrentUser } from '@context/StoreContext';
import { useAction } from '@hooks/useAction';
import { useAppState } from '@hooks/useAppState';
import { useBiometrics } from '@hooks/useBiometrics';
import { useTranslation } from '@hooks/useTranslation';

import { CurrentPinPrompt } from './CurrentPinPrompt';

export function LockScreen() {
  const { t } = useTranslation();
  const firstName = getFirstName(useCurrentUser().name);
  const { failureCount, hasBiometricFailure } = useUnlockState();
  const { isAvailable, isEnabled, unlockWithBiometrics } = useBiometrics();
  const { runAction: openBiometricPrompt } = useAction(unlockWithBiometrics);
  const isAppActive = useAppState() === 'active';
  const hasPrompted = useRef(false);
  const canUseBiometrics = isAvailable && isEnabled && !hasBiometricFailure;
  // After a failure the prompt waits for a tap, so it never uses one of the last attempts unasked.
  const shouldPrompt = canUseBiometrics && isAppActive && failureCount === 0;

  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) openBiometricPrompt();
    hasPrompted.current = true;
  });

  useEffect(() => {
    if (shouldPrompt) promptOnce();
  }, [shouldPrompt]);

  return (
    <CurrentPinPrompt
      title={t('auth.lock.greeting', { name: firstName })}
      message={hasBiometricFailure ? t('auth.lock.biometricsFailed') : t('auth.lock.enterPin')}
      onBiometrics={canUseBiometrics ? openBiometricPrompt : undefined}
    />
  );
}
