import { findDefaultRegion, LIMITS, matchesPlanFilters, quotePlans } from '@soleira/domain';
import { useMemo, useState } from 'react';

import { useServices } from '@context/ServicesContext';
import { useStore } from '@context/StoreContext';
import { getCatalog } from '@repositories/catalog';
import { getLastRegion, saveLastRegion } from '@repositories/regions';
import { getPricingInputs } from '@repositories/savedSimulations';

import { usePriceQuery } from './useLocalQuery';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

const EMPTY_FILTERS = { coverage: null, accommodation: null, coPay: null };

export function useSimulationInputs(clientId) {
  return usePriceQuery(['simulationInputs', clientId], async (store) => ({
    ...(await getPricingInputs(store, clientId)),
    lastRegion: await getLastRegion(store),
  }));
}

export function useQuoteInputs() {
  return usePriceQuery(['quoteInputs'], async (store) => ({
    catalog: await getCatalog(store),
    lastRegion: await getLastRegion(store),
  }));
}

function useRegion({ regions, city, lastRegion, initialRegion }) {
  const store = useStore();
  const { showError } = useToast();
  const [chosenRegion, setChosenRegion] = useState(initialRegion);
  const region = regions.some(({ code }) => code === chosenRegion)
    ? chosenRegion
    : findDefaultRegion(regions, { city, lastRegion });

  function selectRegion(code) {
    setChosenRegion(code);
    saveLastRegion(store, code).catch(() => showError({ code: 'storage_error' }));
  }

  return { region, selectRegion };
}

/**
 * Holds the region, filters and plans that the rep chose. The selection is derived from the quotes
 * on each render, so a plan that loses its price or is withdrawn leaves it at once.
 */
export function usePlanSelection({ catalog, beneficiaries, city, lastRegion, initialSelection }) {
  const { haptics } = useServices();
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  const { regions } = catalog;
  const initialRegion = initialSelection?.region;
  const { region, selectRegion } = useRegion({ regions, city, lastRegion, initialRegion });
  const [chosenPlanIds, setChosenPlanIds] = useState(initialSelection?.planIds ?? []);
  const [filters, setFilters] = useState(EMPTY_FILTERS);

  const quotes = useMemo(
    () => quotePlans({ catalog, region, beneficiaries }),
    [catalog, region, beneficiaries],
  );
  const planIds = quotes
    .filter((quote) => quote.monthlyTotalCents !== null && chosenPlanIds.includes(quote.plan.id))
    .map((quote) => quote.plan.id);
  const matchesFilters = (quote) => matchesPlanFilters(quote.plan, filters);

  function togglePlan(planId) {
    const isSelected = planIds.includes(planId);
    if (!isSelected && planIds.length === LIMITS.comparedPlanCount) {
      showErrorMessage(t('simulation.selection.limit', { limit: LIMITS.comparedPlanCount }));
      return;
    }
    haptics.notifySelection();
    setChosenPlanIds(isSelected ? planIds.filter((id) => id !== planId) : [...planIds, planId]);
  }

  /** Returns `{ region, planIds }`, and remembers the region even if it was only the default. */
  function confirmSelection() {
    selectRegion(region);
    return { region, planIds };
  }

  return {
    regions,
    region,
    selectRegion,
    filters,
    setFilter: (field, value) => setFilters({ ...filters, [field]: value }),
    clearFilters: () => setFilters(EMPTY_FILTERS),
    // A filter never hides a selected plan, so the rep can always see and deselect it.
    visibleQuotes: quotes.filter(
      (quote) => matchesFilters(quote) || planIds.includes(quote.plan.id),
    ),
    hasCatalog: catalog.plans.some((plan) => plan.active),
    hasRegionPlans: quotes.length > 0,
    hasMatches: quotes.some(matchesFilters),
    planIds,
    togglePlan,
    clearPlans: () => setChosenPlanIds([]),
    confirmSelection,
  };
}
