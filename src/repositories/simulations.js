import { buildSimulation, quoteSelection, validateSimulation } from '@soleira/domain';

import { AppError } from '@services/errors';

import { assertValid, createRecord } from './localWrites';
import { getRecord } from './records';
import { findCurrentSimulation, getPricingInputs } from './savedSimulations';
import { runTransaction } from './transaction';

/** Prices the selection on today's catalogue and ages, and stores it on the client. */
export function createSimulation(store, { clientId, region, planIds, beneficiaryIds }) {
  return runTransaction(store, async (store) => {
    const inputs = await getPricingInputs(store, clientId);
    const beneficiaries = inputs.beneficiaries.filter(({ id }) => beneficiaryIds.includes(id));
    const values = buildSimulation({ catalog: inputs.catalog, region, planIds, beneficiaries });
    assertValid(validateSimulation(values));
    return createRecord(store, 'simulation', { ...values, clientId });
  });
}

function assertSameTotals(totals, expectedTotals) {
  const [actualJson, expectedJson] = [totals, expectedTotals].map((totalsByPlanId) =>
    JSON.stringify(Object.entries(totalsByPlanId).sort()),
  );
  if (actualJson !== expectedJson) {
    throw new AppError('simulation_outdated', `totals are ${actualJson}, expected ${expectedJson}`);
  }
}

/**
 * Returns the client's current simulation of `selection`, and creates it if there is none.
 *
 * @param {object} [input.expectedTotals] The totals on screen. A sync or a birthday can change the
 *   prices just before the tap, and a price that the rep has not seen is refused.
 */
export function saveSimulation(store, { clientId, selection, expectedTotals }) {
  return runTransaction(store, async (store) => {
    const inputs = await getPricingInputs(store, clientId);
    const { totals, pricedSelection } = quoteSelection(selection, inputs);
    if (expectedTotals) assertSameTotals(totals, expectedTotals);
    if (pricedSelection.planIds.length === 0) {
      const message = `planIds ${selection.planIds} have no price in region ${selection.region}`;
      throw new AppError('plan_unavailable', message);
    }
    const simulation = await findCurrentSimulation(store, pricedSelection, inputs);
    return simulation ?? createSimulation(store, { clientId, ...pricedSelection });
  });
}

/** Saves a simulation's selection again at today's prices, without removed people and plans. */
export async function rerunSimulation(store, simulationId) {
  const simulation = await getRecord(store, 'simulation', simulationId);
  return saveSimulation(store, { clientId: simulation.clientId, selection: simulation });
}
