import { listUnnamedBeneficiaries, quoteSelection } from '@soleira/domain';

import { getCatalog } from './catalog';
import { findRecord, getRecord } from './records';
import {
  checkSimulation,
  findCurrentSimulation,
  findRegionName,
  getPricingInputs,
} from './savedSimulations';
import { getToday } from './time';

function buildComparison(store, selection, inputs) {
  const { quotes, totals, pricedSelection } = quoteSelection(selection, inputs);
  return {
    quotes,
    totals,
    pricedSelection,
    withdrawnPlanCount: selection.planIds.length - quotes.length,
    regionName: findRegionName(inputs.catalog, selection.region),
    pricingDate: getToday(store),
  };
}

/** Prices a quick quote. */
export async function getQuoteComparison(store, { ages, region, planIds }) {
  const inputs = {
    catalog: await getCatalog(store),
    beneficiaries: listUnnamedBeneficiaries(ages),
  };
  return buildComparison(store, { region, planIds }, inputs);
}

/** Prices a client's selection. `isSaved` tells whether a current simulation already holds it. */
export async function getClientComparison(store, { clientId, selection }) {
  const inputs = await getPricingInputs(store, clientId);
  const comparison = buildComparison(store, selection, inputs);
  const simulation = await findCurrentSimulation(store, comparison.pricedSelection, inputs);
  return { ...comparison, clientId, isSaved: simulation !== null };
}

/**
 * Prices a saved simulation. An outdated one gets no prices, only `{ outdatedSimulation }`.
 *
 * @param {string} [input.previousSimulationId] The simulation that was re-run to make this one.
 */
export async function getSavedComparison(store, { simulationId, previousSimulationId = null }) {
  const record = await getRecord(store, 'simulation', simulationId);
  const inputs = await getPricingInputs(store, record.clientId);
  const simulation = checkSimulation(record, inputs);
  if (simulation.outdatedReason) return { outdatedSimulation: simulation };

  const previousRecord = await findRecord(store, 'simulation', previousSimulationId);
  return {
    ...buildComparison(store, record, inputs),
    clientId: record.clientId,
    isSaved: true,
    previousPlans: previousRecord && checkSimulation(previousRecord, inputs).plans,
  };
}
