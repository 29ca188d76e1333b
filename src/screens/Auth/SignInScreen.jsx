import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { TextField } from '@components/molecules/TextField';
import { useSessionController } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useTranslation } from '@hooks/useTranslation';

export function SignInScreen() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { runAction, isRunning } = useAction(useSessionController().signIn);
  return (
    <ScrollContent>
      <TextField label={t('common.fields.email')} value={email} onChangeText={setEmail} />
      <TextField
        label={t('auth.password')}
        secureTextEntry
        value={password}
        onChangeText={setPassword}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={isRunning}
        onPress={() => runAction({ email, password })}
      />
    </ScrollContent>
  );
}
