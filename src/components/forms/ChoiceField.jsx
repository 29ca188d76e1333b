import { useField } from 'formik';

import { SelectField } from '@components/molecules/SelectField';
import { useTranslation } from '@hooks/useTranslation';

import { FieldAnchor } from './FieldAnchor';
import { useFieldSequence } from './FieldSequenceContext';

/** A picker of a FormLayout. */
export function ChoiceField({ name, options, style }) {
  const { t } = useTranslation();
  const { fieldLabels } = useFieldSequence();
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  return (
    <FieldAnchor name={name} style={style}>
      <SelectField
        label={fieldLabels[name]}
        options={options}
        value={value}
        error={touched && error ? t('clients.form.chooseOption') : undefined}
        onChange={setValue}
      />
    </FieldAnchor>
  );
}
