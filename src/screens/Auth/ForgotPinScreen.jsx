import { useState } from 'react';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { AppBar } from '@components/molecules/AppBar';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useCurrentUser } from '@context/StoreContext';
import { useHardwareBack } from '@hooks/useHardwareBack';
import { useTranslation } from '@hooks/useTranslation';

import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInForm } from './SignInForm';

export function ForgotPinScreen({ onCancel }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const [resetEmail, setResetEmail] = useState(null);
  const closeReset = () => setResetEmail(null);

  useHardwareBack(resetEmail === null ? onCancel : closeReset);

  if (resetEmail !== null) {
    return <PasswordResetScreen initialEmail={resetEmail} onClose={closeReset} />;
  }
  return (
    <>
      <AppBar title={t('auth.forgotPin.title')} onBack={onCancel} />
      <ScrollContent>
        <Card>
          <Text color="onSurfaceVariant">{t('auth.forgotPin.explanation')}</Text>
          <SignInForm initialEmail={email} resetsPin onForgotPassword={setResetEmail} />
        </Card>
        <Notice icon="shield-check-outline" message={t('auth.forgotPin.dataIsKept')} />
      </ScrollContent>
    </>
  );
}
