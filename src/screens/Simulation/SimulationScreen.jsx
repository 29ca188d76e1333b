import { useNavigation } from '@react-navigation/native';

import { AppBar } from '@components/molecules/AppBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { useBeneficiarySelection } from '@hooks/useBeneficiarySelection';
import { usePlanSelection, useSimulationInputs } from '@hooks/usePlanSelection';
import { useTranslation } from '@hooks/useTranslation';

import { BeneficiaryChips } from './selection/BeneficiaryChips';
import { NoCatalogState } from './selection/NoCatalogState';
import { PlanList } from './selection/PlanList';
import { SelectionBar } from './selection/SelectionBar';

function Simulation({ inputs, initialSelection, previousSaleId }) {
  const navigation = useNavigation();
  const { client, beneficiaries, catalog, lastRegion } = inputs;
  const { selectedBeneficiaries, toggleBeneficiary } = useBeneficiarySelection(
    beneficiaries,
    initialSelection?.beneficiaryIds,
  );
  const planSelection = usePlanSelection({
    catalog,
    beneficiaries: selectedBeneficiaries,
    city: client.city,
    lastRegion,
    initialSelection,
  });

  function openComparison() {
    const beneficiaryIds = selectedBeneficiaries.map(({ id }) => id);
    const selection = { ...planSelection.confirmSelection(), beneficiaryIds };
    navigation.navigate('Comparison', { clientId: client.id, selection, previousSaleId });
  }

  if (!planSelection.hasCatalog) return <NoCatalogState />;
  return (
    <>
      <PlanList
        planSelection={planSelection}
        beneficiaryChips={
          <BeneficiaryChips
            beneficiaries={beneficiaries}
            selectedBeneficiaries={selectedBeneficiaries}
            onToggle={toggleBeneficiary}
          />
        }
      />
      <SelectionBar selectedCount={planSelection.planIds.length} onCompare={openComparison} />
    </>
  );
}

export function SimulationScreen({ route }) {
  const { clientId, selection, previousSaleId } = route.params;
  const { t } = useTranslation();
  const query = useSimulationInputs(clientId);
  return (
    <>
      <AppBar title={t('simulation.title')} subtitle={query.isSuccess && query.data.client.name} />
      <QueryBoundary query={query}>
        {(inputs) => (
          <Simulation
            inputs={inputs}
            initialSelection={selection}
            previousSaleId={previousSaleId}
          />
        )}
      </QueryBoundary>
    </>
  );
}
