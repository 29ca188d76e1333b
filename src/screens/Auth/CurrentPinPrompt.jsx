import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@components/molecules/Notice';
import { useSessionController, useUnlockState } from '@context/SessionContext';
import { useUnsyncedCounts } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

import { ForgotPinScreen } from './ForgotPinScreen';
import { PinPrompt } from './PinPrompt';

function AttemptsNotice() {
  const { t } = useTranslation();
  const { failureCount, remainingAttemptCount } = useUnlockState();
  const unsyncedCount = useUnsyncedCounts().data?.totalCount ?? 0;
  if (failureCount === 0) return null;
  return (
    <Notice
      tone={remainingAttemptCount > 2 ? 'warning' : 'error'}
      title={t('auth.lock.attemptsLeft', { count: remainingAttemptCount })}
      message={t('auth.lock.deletionWarning', { count: unsyncedCount })}
    />
  );
}

/** Checks the user's PIN. Every wrong entry counts towards deleting the local data. */
export function CurrentPinPrompt({ onAccepted, ...promptProps }) {
  const { t } = useTranslation();
  const { unlockWithPin } = useSessionController();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  async function checkPin(pin) {
    const isAccepted = await unlockWithPin(pin);
    if (isAccepted) onAccepted?.();
    else AccessibilityInfo.announceForAccessibility(t('auth.pin.wrong'));
    return isAccepted;
  }

  if (isPinForgotten) return <ForgotPinScreen onCancel={() => setIsPinForgotten(false)} />;
  return (
    <PinPrompt
      notice={<AttemptsNotice />}
      link={{ label: t('auth.forgotPin.title'), onPress: () => setIsPinForgotten(true) }}
      onSubmit={checkPin}
      {...promptProps}
    />
  );
}
