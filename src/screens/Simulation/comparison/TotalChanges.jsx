import { formatMoney } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

function TotalChange({ previousPlan, totalCents }) {
  const { t } = useTranslation();
  const plan = previousPlan.name ?? t('simulation.withdrawnPlan');
  const previousTotal = formatMoney(previousPlan.totalCents);
  const total = totalCents ? formatMoney(totalCents) : t('simulation.comparison.noPrice');
  return (
    <View
      accessible
      aria-label={t('simulation.totalChanges.summary', { plan, previousTotal, total })}
    >
      <Text variant="caption" color="info">
        {plan}
      </Text>
      <View style={styles.totals}>
        {totalCents !== previousPlan.totalCents && (
          <>
            <Text color="info" style={styles.previousTotal}>
              {previousTotal}
            </Text>
            <Icon name="arrow-right" size={16} color="info" />
          </>
        )}
        <Text weight="semibold" color="info">
          {total}
        </Text>
        {totalCents === previousPlan.totalCents && (
          <Text variant="caption" color="info">
            {t('simulation.totalChanges.unchanged')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Shows each plan's previous total beside its entry in `totals`, which are today's. */
export function TotalChanges({ previousPlans, totals }) {
  const { t } = useTranslation();
  if (previousPlans.length === 0) return null;
  return (
    <Notice icon="refresh" title={t('simulation.totalChanges.title')}>
      {previousPlans.map((plan) => (
        <TotalChange key={plan.id} previousPlan={plan} totalCents={totals[plan.id]} />
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  previousTotal: { textDecorationLine: 'line-through' },
});
