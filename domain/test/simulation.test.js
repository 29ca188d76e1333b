import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildSimulation, getOutdatedReason, listUnnamedBeneficiaries } from '../src/index.js';
import { buildCatalog, buildPlan } from './builders.js';

const catalog = buildCatalog({ catalogVersion: 1, plans: [buildPlan({ id: 'plan' })] });

function simulateAges(ages, overrides) {
  const beneficiaries = listUnnamedBeneficiaries(ages);
  return buildSimulation({
    catalog,
    region: 'campinas',
    planIds: ['plan'],
    beneficiaries,
    ...overrides,
  });
}

describe('buildSimulation', () => {
  it('records the totals with the ages and catalogue version behind them', () => {
    assert.deepEqual(simulateAges([20, 5]), {
      region: 'campinas',
      planIds: ['plan'],
      beneficiaryIds: ['beneficiary-0', 'beneficiary-1'],
      beneficiaryAges: [20, 5],
      totals: { plan: 25000 },
      catalogVersion: 1,
    });
  });

  it('records a null total for an unpriced plan', () => {
    const simulation = simulateAges([20], { catalog: { ...catalog, priceBands: [] } });

    assert.deepEqual(simulation.totals, { plan: null });
  });
});

describe('getOutdatedReason', () => {
  const simulation = simulateAges([20, 17]);

  it('reports a new catalogue version', () => {
    const current = {
      catalog: { ...catalog, catalogVersion: 2 },
      beneficiaries: listUnnamedBeneficiaries([20, 17]),
    };

    assert.equal(getOutdatedReason(simulation, current), 'catalog_changed');
  });

  for (const [behaviour, currentAges, expected] of [
    ['reports a removed beneficiary', [20], 'beneficiary_removed'],
    ['reports a beneficiary in another band', [20, 19], 'age_band_changed'],
    ['ignores birthdays inside a band', [21, 18], null],
    ['ignores a dependent who is not in the simulation', [20, 17, 3], null],
  ]) {
    it(behaviour, () => {
      const beneficiaries = listUnnamedBeneficiaries(currentAges);

      assert.equal(getOutdatedReason(simulation, { catalog, beneficiaries }), expected);
    });
  }
});
