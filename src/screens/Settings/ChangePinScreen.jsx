import { useState } from 'react';

import { useSession } from '@context/SessionContext';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { CurrentPinPrompt } from '@screens/Auth/CurrentPinPrompt';
import { NewPinPrompt } from '@screens/Auth/NewPinPrompt';

export function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { isLocked } = useSession();
  const [isVerified, setIsVerified] = useState(false);

  function handleSaved() {
    showSuccess(t('settings.changePin.saved'));
    navigation.goBack();
  }

  // A half-typed PIN or password, and its back button handler, must not wait behind the lock.
  if (isLocked) return null;
  if (isVerified) {
    return (
      <NewPinPrompt
        title={t('settings.changePin.newTitle')}
        onSaved={handleSaved}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <CurrentPinPrompt
      title={t('settings.changePin.title')}
      message={t('settings.changePin.enterCurrent')}
      onAccepted={() => setIsVerified(true)}
      onBack={navigation.goBack}
    />
  );
}
