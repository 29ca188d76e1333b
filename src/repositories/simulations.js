import { buildSimulation, validateSimulation } from '@soleira/domain';

import { getCatalog } from './catalog';
import { getFamily } from './dependents';
import { assertValid, createRecord } from './localWrites';
import { runTransaction } from './transaction';

/** Prices the selection on today's catalogue and ages, and stores it on the client. */
export function createSimulation(store, { clientId, region, planIds, beneficiaryIds }) {
  return runTransaction(store, async (store) => {
    const family = await getFamily(store, clientId);
    const beneficiaries = family.beneficiaries.filter(({ id }) => beneficiaryIds.includes(id));
    const values = buildSimulation({
      catalog: await getCatalog(store),
      region,
      planIds,
      beneficiaries,
    });
    assertValid(validateSimulation(values));
    return createRecord(store, 'simulation', { ...values, clientId });
  });
}
