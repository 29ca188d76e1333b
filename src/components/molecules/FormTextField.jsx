import { useField } from 'formik';

import { useTranslation } from '@hooks/useTranslation';

import { TextField } from './TextField';

const keepText = (text) => text;

/**
 * A TextField bound to the Formik field `name`, whose errors are validation codes.
 *
 * @param {(text: string) => string} [props.parseText] Converts typed text to the field's value.
 * @param {(value: string) => string} [props.formatValue] Applies the mask.
 * @param {boolean} [props.showsErrorAtOnce] By default an error appears after the field is left.
 */
export function FormTextField({
  name,
  parseText = keepText,
  formatValue = keepText,
  showsErrorAtOnce,
  ...textFieldProps
}) {
  const { translateFieldError } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={formatValue(value)}
      error={touched || showsErrorAtOnce ? translateFieldError(error) : undefined}
      onChangeText={(text) => setValue(parseText(text))}
      onBlur={() => setTouched(true)}
      {...textFieldProps}
    />
  );
}
