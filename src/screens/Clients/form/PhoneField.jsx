import { checkPhone, isBrazilianPhone } from '@soleira/domain';
import { useField } from 'formik';

import { InputField } from '@components/forms/InputField';
import { phoneMask } from '@components/forms/masks';
import { useTranslation } from '@hooks/useTranslation';

export function PhoneField() {
  const { t } = useTranslation();
  const [{ value }, { touched }] = useField('phone');
  // A mobile number passes through 10 digits while it is typed, which must not show the hint.
  const isFinished = touched || phoneMask.isComplete(value);
  const isForeign = isFinished && !checkPhone(value) && !isBrazilianPhone(value);
  return (
    <InputField
      name="phone"
      mask={phoneMask}
      keyboardType="phone-pad"
      hint={isForeign ? t('clients.form.foreignPhone') : undefined}
    />
  );
}
