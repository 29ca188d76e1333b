import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { useRerunSimulation } from '@hooks/useSimulations';
import { useTranslation } from '@hooks/useTranslation';

/** Re-runs an outdated simulation, or leads to the plan list if none of its plans has a price. */
export function RerunButton({ simulation, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isRunning } = useRerunSimulation();
  const { id, clientId, pricedSelection } = simulation;

  function openComparison(newSimulation) {
    navigation.navigate('Comparison', { simulationId: newSimulation.id, previousSimulationId: id });
  }

  if (pricedSelection.planIds.length === 0) {
    return (
      <Button
        variant={variant}
        label={t('simulation.chooseOtherPlans')}
        onPress={() => navigation.navigate('Simulation', { clientId, selection: pricedSelection })}
      />
    );
  }
  return (
    <Button
      variant={variant}
      icon="refresh"
      label={t('simulation.saved.rerun')}
      isLoading={isRunning}
      onPress={() => runAction(id, { onSuccess: openComparison })}
    />
  );
}
