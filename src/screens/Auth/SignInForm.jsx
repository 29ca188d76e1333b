import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { FormTextField } from '@components/molecules/FormTextField';
import { Notice } from '@components/molecules/Notice';
import { useServices } from '@context/ServicesContext';
import { useSessionController } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { EmailField, emailSchema } from './EmailField';

const MAX_PASSWORD_LENGTH = 200;

const signInSchema = object({
  email: emailSchema,
  password: string().required('required').max(MAX_PASSWORD_LENGTH, 'too_long'),
});

function SignInError({ errorCode }) {
  const { t, translateError } = useTranslation();
  const { apiUrl } = useServices().config;
  const message =
    errorCode === 'admin_account'
      ? t('auth.adminAccount', { url: `${apiUrl}/admin` })
      : translateError(errorCode);
  return <Notice tone="error" message={message} />;
}

/** @param {boolean} [props.resetsPin] Asks for a new PIN after the sign-in. */
export function SignInForm({ initialEmail = '', resetsPin, onForgotPassword }) {
  const { t } = useTranslation();
  const { signIn } = useSessionController();
  const { runAction, isRunning } = useAction((credentials) => signIn(credentials, { resetsPin }));
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRef = useRef(null);
  const form = useFormik({
    initialValues: { email: initialEmail, password: '' },
    validationSchema: signInSchema,
    onSubmit(values, { setStatus }) {
      setStatus(null);
      return runAction(signInSchema.cast(values), { onError: setStatus });
    },
  });

  return (
    <FormikProvider value={form}>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <FormTextField
        ref={passwordRef}
        name="password"
        label={t('auth.password')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="onSurfaceVariant"
            label={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {form.status && <SignInError errorCode={form.status.code} />}
      <View style={styles.actions}>
        <Button label={t('auth.signIn')} isLoading={isRunning} onPress={form.submitForm} />
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => onForgotPassword(form.values.email)}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.sm } });
