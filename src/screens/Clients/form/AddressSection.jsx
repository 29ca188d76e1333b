import { pickFields, STATE_CODES } from '@soleira/domain';
import { useFormikContext } from 'formik';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceField } from '@components/forms/ChoiceField';
import { useFieldSequence } from '@components/forms/FieldSequenceContext';
import { InputField } from '@components/forms/InputField';
import { postalCodeMask } from '@components/forms/masks';
import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';
import { MAX_FONT_SCALE } from '@themes/typography';

import { GeotagField } from './GeotagField';
import { Suggestion } from './Suggestion';

const STREET_FIELDS = ['street', 'district', 'city', 'state', 'postalCode'];
const MIN_POSTAL_CODE_WIDTH = 116;
const STATE_OPTIONS = STATE_CODES.map((code) => ({ value: code, label: code }));

export function AddressSection({ previousClient }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const { focusField } = useFieldSequence();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  function reusePreviousStreet() {
    setValues({ ...values, ...pickFields(previousClient, STREET_FIELDS) });
    focusField('number');
  }

  return (
    <SectionCard title={t('clients.sections.address')}>
      {previousClient && STREET_FIELDS.every((field) => !values[field]) && (
        <Suggestion
          icon="home-import-outline"
          title={t('clients.form.sameStreet')}
          detail={joinPhrases(previousClient.street, previousClient.district, previousClient.city)}
          onPress={reusePreviousStreet}
        />
      )}
      <InputField name="street" autoCapitalize="words" />
      <View style={styles.row}>
        <InputField
          name="number"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          placeholder={t('clients.form.numberPlaceholder')}
          style={styles.wideField}
        />
        <InputField
          name="postalCode"
          mask={postalCodeMask}
          style={[styles.wideField, { minWidth: MIN_POSTAL_CODE_WIDTH * fontScale }]}
        />
      </View>
      <InputField name="complement" isOptional />
      <InputField name="district" autoCapitalize="words" />
      <View style={styles.row}>
        <InputField name="city" autoCapitalize="words" style={styles.wideField} />
        <ChoiceField name="state" options={STATE_OPTIONS} style={styles.narrowField} />
      </View>
      <GeotagField />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  narrowField: { flex: 2 },
  wideField: { flex: 3 },
});
