import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@soleira/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { SectionCard } from '@components/molecules/SectionCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useSavedSimulations } from '@hooks/useSimulations';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

import { RerunButton } from './RerunButton';

const COLLAPSED_ROW_COUNT = 3;

function SavedSimulationRow({ simulation }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const navigation = useNavigation();
  const { plans, outdatedReason } = simulation;
  const planNames = plans.map((plan) => plan.name ?? t('simulation.withdrawnPlan'));
  return (
    <View>
      <ListRow
        title={planNames.join(', ')}
        titleLineCount={2}
        subtitle={joinPhrases(
          formatDay(simulation.createdAt),
          t('common.beneficiaryCount', { count: simulation.beneficiaryIds.length }),
          simulation.regionName,
        )}
        onPress={() => navigation.navigate('Comparison', { simulationId: simulation.id })}
      >
        {!outdatedReason && plans.length > 0 && (
          <Text variant="caption" weight="semibold" color="primary">
            {t('simulation.saved.lowestTotal', {
              count: plans.length,
              total: formatMoney(Math.min(...plans.map((plan) => plan.totalCents))),
            })}
          </Text>
        )}
      </ListRow>
      {outdatedReason && (
        <View style={styles.outdated}>
          <Notice
            tone="warning"
            title={t('simulation.saved.outdated')}
            message={t(`simulation.saved.reasons.${outdatedReason}`)}
          />
          <RerunButton simulation={simulation} variant="outlined" />
        </View>
      )}
    </View>
  );
}

/** A card with the client's simulations. It renders nothing when there are none. */
export function SavedSimulations({ clientId }) {
  const { t } = useTranslation();
  const { data: simulations = [], isError } = useSavedSimulations(clientId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isError) return <Notice tone="error" message={t('simulation.saved.loadError')} />;
  if (simulations.length === 0) return null;

  const visibleSimulations = isExpanded ? simulations : simulations.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <SectionCard isList title={t('simulation.saved.title')}>
      {visibleSimulations.map((simulation) => (
        <SavedSimulationRow key={simulation.id} simulation={simulation} />
      ))}
      {visibleSimulations.length < simulations.length && (
        <Button
          variant="text"
          label={t('simulation.saved.showAll', { simulationCount: simulations.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  outdated: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
