import { CONTACT_OUTCOMES } from '@soleira/domain';
import { useField } from 'formik';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { FieldAnchor } from '@components/forms/FieldAnchor';
import { Notice } from '@components/molecules/Notice';
import { useServices } from '@context/ServicesContext';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

const ICON_BY_OUTCOME = {
  not_home: 'door-closed',
  interested: 'thumb-up-outline',
  call_back: 'phone-return-outline',
  not_interested: 'thumb-down-outline',
};

function OutcomeOption({ outcome, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const label = t(`common.contactOutcome.${outcome}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'check-circle' : ICON_BY_OUTCOME[outcome]}
        size={20}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
      <Text variant="caption" weight="semibold" color={isSelected ? 'primary' : 'onSurface'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function OutcomeField() {
  const styles = useStyles(createStyles);
  const { t, translateFieldError } = useTranslation();
  const { haptics } = useServices();
  const [{ value }, { error, touched }, { setValue }] = useField('outcome');

  function toggleOutcome(outcome) {
    haptics.notifySelection();
    setValue(outcome === value ? null : outcome);
  }

  return (
    <FieldAnchor name="outcome" style={styles.field}>
      <View role="radiogroup" aria-label={t('history.outcome')} style={styles.options}>
        {CONTACT_OUTCOMES.map((outcome) => (
          <OutcomeOption
            key={outcome}
            outcome={outcome}
            isSelected={outcome === value}
            onPress={() => toggleOutcome(outcome)}
          />
        ))}
      </View>
      {touched && error && <Notice tone="error" message={translateFieldError(error)} />}
    </FieldAnchor>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outlineVariant,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
