import { formatMoney } from '@soleira/domain';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { describePlan } from '@i18n/descriptions';
import { radius, spacing } from '@themes/metrics';

import { describeQuotePrice } from '../describeQuotePrice';

// With larger text, a price beside the plan's name would break the name in the middle of a word.
const MAX_ROW_FONT_SCALE = 1.2;

function getCheckboxIcon({ isPriced, isSelected }) {
  if (!isPriced) return 'checkbox-blank-off-outline';
  return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
}

export function PlanCard({ quote, isSelected, onToggle }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { plan, monthlyTotalCents } = quote;
  const isPriced = monthlyTotalCents !== null;
  const price = describeQuotePrice(t, quote);
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <Card
      isPadded={false}
      role="checkbox"
      aria-label={[plan.name, price, plan.operator, describePlan(t, plan)].join(', ')}
      aria-checked={isSelected}
      disabled={!isPriced}
      onPress={() => onToggle(plan.id)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.row}>
        <Icon
          name={getCheckboxIcon({ isPriced, isSelected })}
          color={isSelected ? 'primary' : 'outline'}
        />
        <View style={styles.texts}>
          <View style={isRow && styles.summary}>
            <View style={isRow && styles.names}>
              <Text weight="semibold">{plan.name}</Text>
              <Text variant="caption">{plan.operator}</Text>
            </View>
            {isPriced && (
              <View style={isRow && styles.price}>
                <Text variant="heading" color={isSelected ? 'primary' : 'onSurface'}>
                  {formatMoney(monthlyTotalCents)}
                </Text>
                <Text variant="footnote">{t('common.perMonth')}</Text>
              </View>
            )}
          </View>
          <Text variant="footnote">{describePlan(t, plan)}</Text>
        </View>
      </View>
      {!isPriced && (
        <View style={styles.missingPrice}>
          <Icon name="alert-circle-outline" size={16} color="error" />
          <Text variant="caption" color="error" style={styles.texts}>
            {price}
          </Text>
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: spacing.md, gap: spacing.sm, marginBottom: spacing.sm },
  // The smaller padding offsets the wider border, so selection does not change the layout.
  selectedCard: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  summary: { flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
  price: { alignItems: 'flex-end' },
  missingPrice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.errorContainer,
  },
});
