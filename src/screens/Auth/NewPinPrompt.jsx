import { useState } from 'react';

import { Notice } from '@components/molecules/Notice';
import { useSessionController } from '@context/SessionContext';
import { useTranslation } from '@hooks/useTranslation';

import { PinPrompt } from './PinPrompt';

/** Asks for a new PIN twice, and saves it. */
export function NewPinPrompt({ title, onSaved, onBack }) {
  const { t } = useTranslation();
  const { savePin } = useSessionController();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function acceptFirstPin(pin) {
    setFirstPin(pin);
    setHasMismatch(false);
    return true;
  }

  async function confirmPin(pin) {
    if (pin !== firstPin) {
      setFirstPin(null);
      setHasMismatch(true);
      return false;
    }
    await savePin(pin);
    await onSaved();
    return true;
  }

  if (firstPin === null) {
    return (
      <PinPrompt
        title={title}
        message={t('auth.pin.createMessage')}
        notice={hasMismatch && <Notice tone="error" message={t('auth.pin.mismatch')} />}
        onSubmit={acceptFirstPin}
        onBack={onBack}
      />
    );
  }
  return (
    <PinPrompt
      title={t('auth.pin.confirmTitle')}
      message={t('auth.pin.confirmMessage')}
      link={{ label: t('auth.pin.startOver'), onPress: () => setFirstPin(null) }}
      onSubmit={confirmPin}
      onBack={onBack}
    />
  );
}
