import { checkEmail } from '@soleira/domain';
import { string } from 'yup';

import { FormTextField } from '@components/molecules/FormTextField';
import { useTranslation } from '@hooks/useTranslation';

/** Accepts the same addresses as the server does for an account. */
export const emailSchema = string()
  .trim()
  .test((email, { createError }) => {
    const errorCode = checkEmail(email);
    return errorCode ? createError({ message: errorCode }) : true;
  });

/** The Formik field `email`. */
export function EmailField(textFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('common.fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
