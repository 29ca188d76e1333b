import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { usePlanChoice } from '@hooks/usePlanChoice';
import { useComparison, useProposePlan, useSaveSimulation } from '@hooks/useSimulations';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { replaceTopRoutes } from '@screens/stackActions';

import { ComparisonView } from './comparison/ComparisonView';
import { OutdatedSimulation } from './comparison/OutdatedSimulation';

const SIMULATION_ROUTES = ['ClientPicker', 'Simulation', 'Comparison'];

function ComparisonActions({ comparison, planChoice, previousSaleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const saveAction = useSaveSimulation();
  const proposeAction = useProposePlan();
  const { clientId, pricedSelection: selection, totals, isSaved } = comparison;
  const { chosenPlan, hasPricedPlans } = planChoice;
  const simulationInput = { clientId, selection, expectedTotals: totals };

  function saveSimulation() {
    const onSuccess = () => showSuccess(t('simulation.comparison.savedMessage'));
    saveAction.runAction(simulationInput, { onSuccess });
  }

  function replaceSimulationRoutes(name, params) {
    navigation.dispatch(replaceTopRoutes(SIMULATION_ROUTES, { name, params }));
  }

  function createProposal() {
    const input = { ...simulationInput, planId: chosenPlan.id, previousSaleId };
    const onSuccess = (sale) => replaceSimulationRoutes('Proposal', { saleId: sale.id });
    proposeAction.runAction(input, { onSuccess });
  }

  function openPlanList() {
    replaceSimulationRoutes('Simulation', { clientId, selection, previousSaleId });
  }

  if (!hasPricedPlans) {
    return (
      <BottomBar>
        <Button label={t('simulation.chooseOtherPlans')} onPress={openPlanList} />
      </BottomBar>
    );
  }
  return (
    <BottomBar hint={!chosenPlan && t('simulation.comparison.choosePlan')}>
      <Button
        variant={isSaved ? 'text' : 'outlined'}
        icon={isSaved && 'check'}
        label={isSaved ? t('simulation.comparison.saved') : t('simulation.comparison.save')}
        disabled={isSaved || saveAction.isRunning}
        onPress={saveSimulation}
      />
      <Button
        label={t('simulation.comparison.createProposal')}
        disabled={!chosenPlan || proposeAction.isRunning}
        onPress={createProposal}
      />
    </BottomBar>
  );
}

function ClientComparison({ comparison, initialPlanId, previousSaleId }) {
  const planChoice = usePlanChoice(comparison, initialPlanId);
  return (
    <>
      <ComparisonView comparison={comparison} planChoice={planChoice} />
      <ComparisonActions
        comparison={comparison}
        planChoice={planChoice}
        previousSaleId={previousSaleId}
      />
    </>
  );
}

/**
 * The route's parameters are `{ clientId, selection, previousSaleId? }`, or
 * `{ simulationId, previousSimulationId? }` for a saved simulation.
 */
export function ComparisonScreen({ route }) {
  const { previousSaleId, ...source } = route.params;
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useComparison(source)}
      fallbackHeader={<AppBar title={t('simulation.comparison.title')} />}
    >
      {(comparison) =>
        comparison.outdatedSimulation ? (
          <OutdatedSimulation simulation={comparison.outdatedSimulation} />
        ) : (
          <ClientComparison
            comparison={comparison}
            initialPlanId={source.selection?.planId}
            previousSaleId={previousSaleId}
          />
        )
      }
    </QueryBoundary>
  );
}
