import { formatMoney } from '@soleira/domain';
import { StyleSheet } from 'react-native';

import { Text } from '@components/atoms/Text';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { RerunButton } from '@components/organisms/RerunButton';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

/** Replaces a saved comparison until it is re-run, so it cannot be shared or proposed. */
export function OutdatedSimulation({ simulation }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const canRerun = simulation.pricedSelection.planIds.length > 0;
  return (
    <>
      <AppBar
        title={t('simulation.saved.singleTitle')}
        subtitle={joinPhrases(formatDay(simulation.createdAt), simulation.regionName)}
      />
      <ScrollContent>
        <Notice
          tone="warning"
          title={t('simulation.saved.outdated')}
          message={t(`simulation.saved.reasons.${simulation.outdatedReason}`)}
        />
        <SectionCard isList title={t('simulation.saved.previousTotals')}>
          {simulation.plans.map((plan) => (
            <ListRow
              key={plan.id}
              title={plan.name ?? t('simulation.withdrawnPlan')}
              subtitle={t('common.beneficiaryCount', { count: simulation.beneficiaryIds.length })}
              trailing={
                <>
                  <Text color="onSurfaceVariant" style={styles.previousTotal}>
                    {formatMoney(plan.totalCents)}
                  </Text>
                  <Text variant="footnote">{t('simulation.saved.noLongerValid')}</Text>
                </>
              }
            />
          ))}
        </SectionCard>
      </ScrollContent>
      <BottomBar
        hint={canRerun ? t('simulation.saved.rerunHint') : t('simulation.saved.unpricedHint')}
      >
        <RerunButton simulation={simulation} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ previousTotal: { textDecorationLine: 'line-through' } });
