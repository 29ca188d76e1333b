import {
  getClientComparison,
  getQuoteComparison,
  getSavedComparison,
} from '@repositories/comparisons';
import { listSavedSimulations } from '@repositories/savedSimulations';
import { proposePlan } from '@repositories/simulationDrafts';
import { rerunSimulation, saveSimulation } from '@repositories/simulations';

import { useLocalQuery, usePriceQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';

export function useSavedSimulations(clientId) {
  return useLocalQuery(['savedSimulations', clientId], (store) =>
    listSavedSimulations(store, clientId),
  );
}

/** @param {object} source `{ clientId, selection }`, or `{ simulationId, previousSimulationId }`. */
export function useComparison(source) {
  const getComparison = source.simulationId ? getSavedComparison : getClientComparison;
  return usePriceQuery(['comparison', source], (store) => getComparison(store, source));
}

export function useQuoteComparison(quote) {
  return usePriceQuery(['quoteComparison', quote], (store) => getQuoteComparison(store, quote));
}

export function useSaveSimulation() {
  return useStoreAction(saveSimulation);
}

export function useRerunSimulation() {
  return useStoreAction(rerunSimulation);
}

export function useProposePlan() {
  return useStoreAction(proposePlan);
}
