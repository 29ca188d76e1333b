import { formatAmount } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useServices } from '@context/ServicesContext';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { describeQuotePrice } from '../describeQuotePrice';

/** The top of a plan's column, which chooses that plan. `quote` is from `summarizeComparison`. */
export function ComparisonPlanHeader({ quote, totalVariant, isOnlyPlan, isChosen, onChoose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { plan, isPriced, isCheapest } = quote;
  const price = describeQuotePrice(t, quote);
  const hasRadioButton = isPriced && !(isOnlyPlan && isChosen);
  const totalColor = isCheapest ? 'success' : 'onSurface';
  const label = [plan.name, price, isCheapest && t('simulation.comparison.lowestPrice')];

  function handlePress() {
    haptics.notifySelection();
    onChoose(plan.id);
  }

  return (
    <Touchable
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isChosen}
      disabled={!isPriced}
      onPress={handlePress}
      style={styles.header}
    >
      {!isPriced && <Icon name="alert-circle-outline" color="error" />}
      {hasRadioButton && (
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChosen ? 'primary' : 'outline'}
        />
      )}
      <View style={styles.names}>
        <Text
          variant={isOnlyPlan ? 'heading' : 'caption'}
          weight="semibold"
          color="onSurface"
          align="center"
        >
          {plan.name}
        </Text>
        <Text variant="footnote" align="center" numberOfLines={2}>
          {plan.operator}
        </Text>
      </View>
      {isPriced ? (
        <View>
          <Text variant={totalVariant} weight="bold" color={totalColor} align="center">
            <Text variant="footnote" weight="semibold" color={totalColor} style={styles.currency}>
              {'R$\u00a0'}
            </Text>
            {formatAmount(quote.monthlyTotalCents)}
          </Text>
          <View style={styles.period}>
            {isCheapest && <Icon name="star" size={13} color="success" />}
            <Text variant="footnote">{t('common.perMonth')}</Text>
          </View>
        </View>
      ) : (
        <Text variant="footnote" color="error" align="center">
          {price}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  names: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
  // A nested line height would replace the amount's and clip it.
  currency: { lineHeight: undefined },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
