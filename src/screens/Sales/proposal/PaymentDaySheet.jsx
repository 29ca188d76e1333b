import { LIMITS } from '@soleira/domain';
import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

const PAYMENT_DAYS = Array.from({ length: LIMITS.paymentDay }, (_value, index) => index + 1);

export function PaymentDaySheet({ value, onSelect, onClose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const title = t('common.fields.paymentDay');
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {PAYMENT_DAYS.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-label={t('sales.paymentDay', { day })}
            aria-checked={day === value}
            onPress={() => onSelect(day)}
            style={[styles.day, day === value && styles.selectedDay]}
          >
            <Text weight="semibold" color={day === value ? 'onPrimary' : 'onSurface'}>
              {day}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const createStyles = ({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
  day: {
    width: '14%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selectedDay: { backgroundColor: colors.primary },
});
