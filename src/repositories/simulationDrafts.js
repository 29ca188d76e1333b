import { selectRecords } from './records';
import { createDraftSale } from './sales';
import { saveSimulation } from './simulations';
import { runTransaction } from './transaction';

async function findUnsignedSale(store, { clientId, simulationId, planId, previousSaleId }) {
  // A unary plus disables that column's indexes, so SQLite uses the far more selective clientId.
  const clause = `WHERE clientId = ? AND simulationId = ? AND planId = ? AND +previousSaleId IS ?
    AND +status IN ('draft', 'proposal')`;
  const parameters = [clientId, simulationId, planId, previousSaleId];
  const [sale = null] = await selectRecords(store, 'sale', clause, parameters);
  return sale;
}

/**
 * Saves the simulation and a draft for `planId` in one transaction. Proposing the same plan of the
 * same simulation again returns the sale that is still unsigned.
 */
export function proposePlan(store, { planId, previousSaleId = null, ...simulationInput }) {
  return runTransaction(store, async (store) => {
    const { id: simulationId, clientId } = await saveSimulation(store, simulationInput);
    const draftInput = { simulationId, planId, previousSaleId };
    const sale = await findUnsignedSale(store, { clientId, ...draftInput });
    return sale ?? createDraftSale(store, draftInput);
  });
}
