import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useSessionController } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useTranslation } from '@hooks/useTranslation';

import { EmailField, emailSchema } from './EmailField';

const resetSchema = object({ email: emailSchema });

function ResetRequestForm({ initialEmail, onSent }) {
  const { t, language, translateError } = useTranslation();
  const { runAction, isRunning } = useAction(useSessionController().requestPasswordReset);
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: resetSchema,
    onSubmit(values, { setStatus }) {
      const { email } = resetSchema.cast(values);
      setStatus(null);
      return runAction({ email, language }, { onSuccess: () => onSent(email), onError: setStatus });
    },
  });
  return (
    <FormikProvider value={form}>
      <ScrollContent>
        <Card>
          <Text color="onSurfaceVariant">{t('auth.reset.explanation')}</Text>
          <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
          {form.status && <Notice tone="error" message={translateError(form.status.code)} />}
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button label={t('auth.reset.send')} isLoading={isRunning} onPress={form.submitForm} />
      </BottomBar>
    </FormikProvider>
  );
}

function ResetSentState({ email, onEdit, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="email-check-outline"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email })}
        >
          <Button variant="text" label={t('auth.reset.sendAgain')} onPress={onEdit} />
        </EmptyState>
      </ScrollContent>
      <BottomBar>
        <Button label={t('auth.backToSignIn')} onPress={onClose} />
      </BottomBar>
    </>
  );
}

/** It takes props rather than a route, because it also opens above the lock, outside a navigator. */
export function PasswordResetScreen({ initialEmail, onClose }) {
  const { t } = useTranslation();
  const [{ email, isSent }, setRequest] = useState({ email: initialEmail, isSent: false });
  return (
    <>
      <AppBar title={t('auth.reset.title')} onBack={onClose} />
      {isSent ? (
        <ResetSentState
          email={email}
          onEdit={() => setRequest({ email, isSent: false })}
          onClose={onClose}
        />
      ) : (
        <ResetRequestForm
          initialEmail={email}
          onSent={(sentEmail) => setRequest({ email: sentEmail, isSent: true })}
        />
      )}
    </>
  );
}
