import { findPriceBand, quotePlan } from './pricing.js';

/** Returns the fields of a simulation record, apart from `id`, `clientId` and `createdAt`. */
export function buildSimulation({ catalog, region, planIds, beneficiaries }) {
  const calculateTotal = (planId) =>
    quotePlan({ catalog, planId, region, beneficiaries })?.monthlyTotalCents ?? null;
  return {
    region,
    planIds,
    beneficiaryIds: beneficiaries.map((beneficiary) => beneficiary.id),
    beneficiaryAges: beneficiaries.map((beneficiary) => beneficiary.age),
    totals: Object.fromEntries(planIds.map((planId) => [planId, calculateTotal(planId)])),
    catalogVersion: catalog.catalogVersion,
  };
}

/**
 * @param {object[]} current.beneficiaries The client's holder and dependents with today's ages.
 * @returns {'catalog_changed' | 'beneficiary_removed' | 'age_band_changed' | null}
 */
export function getOutdatedReason(simulation, { catalog, beneficiaries }) {
  if (simulation.catalogVersion !== catalog.catalogVersion) return 'catalog_changed';

  const currentAges = simulation.beneficiaryIds.map(
    (id) => beneficiaries.find((beneficiary) => beneficiary.id === id)?.age,
  );
  if (currentAges.includes(undefined)) return 'beneficiary_removed';

  const hasBandChanged = simulation.planIds.some((planId) => {
    const bands = catalog.priceBands.filter(
      (band) => band.planId === planId && band.region === simulation.region,
    );
    return simulation.beneficiaryAges.some(
      (age, index) => findPriceBand(bands, age) !== findPriceBand(bands, currentAges[index]),
    );
  });
  return hasBandChanged ? 'age_band_changed' : null;
}
