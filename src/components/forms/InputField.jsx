import { useField } from 'formik';

import { FormTextField } from '@components/molecules/FormTextField';
import { useTranslation } from '@hooks/useTranslation';

import { useFieldSequence } from './FieldSequenceContext';

// Further typing cannot correct these, so they appear before the field is left.
const LENGTH_ERRORS = ['too_long', 'note_too_long'];

/**
 * A text field of a FormLayout, whose return key moves to the next field.
 *
 * @param {object} [props.mask] An export of `masks.js`. A masked field gets the number pad.
 */
export function InputField({ name, mask, isOptional, ...fieldProps }) {
  const { t } = useTranslation();
  const [{ value }, { error }] = useField(name);
  const { fieldLabels, registerField, focusField } = useFieldSequence();
  const fieldNames = Object.keys(fieldLabels);
  const nextName = fieldNames[fieldNames.indexOf(name) + 1];
  const label = fieldLabels[name];

  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => focusField(nextName),
      }
    : { returnKeyType: 'done' };
  const maskProps = mask && {
    keyboardType: 'number-pad',
    // The iOS number pad has no return key, so React Native puts a button with this label above it.
    inputAccessoryViewButtonLabel: nextName ? t('clients.form.next') : t('common.actions.done'),
    showsErrorAtOnce: mask.isComplete(value),
    formatValue: mask.formatValue,
    parseText: (text) => mask.parseText(text, mask.formatValue(value)),
  };

  return (
    <FormTextField
      ref={(input) => registerField(name, input)}
      name={name}
      label={isOptional ? t('common.optionalField', { label }) : label}
      showsErrorAtOnce={LENGTH_ERRORS.includes(error)}
      // Autofill would offer the rep's own name and address.
      autoComplete="off"
      autoCorrect={Boolean(fieldProps.multiline)}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...maskProps}
      {...fieldProps}
    />
  );
}
