import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findDefaultRegion,
  isSameSelection,
  matchesPlanFilters,
  parseAge,
  quoteSelection,
} from '../src/index.js';
import { buildCatalog, buildPlan, buildPriceBands } from './builders.js';

describe('findDefaultRegion', () => {
  const regions = [
    { code: 'interior', name: 'Interior de São Paulo' },
    { code: 'capital', name: 'Grande São Paulo' },
    { code: 'campinas', name: 'Campinas e região' },
    { code: 'circuito', name: 'Itatiba, Jundiaí e Louveira' },
    { code: 'jundiai', name: 'Jundiaí' },
    { code: 'pirapora', name: 'Salto de Pirapora' },
    { code: 'santos', name: 'Santos' },
  ];

  for (const [city, expectedRegion] of [
    ['JUNDIAI', 'jundiai'],
    ['Campinas', 'campinas'],
    ['São Paulo', 'capital'],
    ['Louveira', 'circuito'],
  ]) {
    it(`matches the city ${city} to the region ${expectedRegion}`, () => {
      assert.equal(findDefaultRegion(regions, { city, lastRegion: 'santos' }), expectedRegion);
    });
  }

  it("takes the last region when the city is only part of another city's name", () => {
    assert.equal(findDefaultRegion(regions, { city: 'Salto', lastRegion: 'santos' }), 'santos');
  });

  it('takes the first region when the last one left the catalogue', () => {
    assert.equal(findDefaultRegion(regions, { lastRegion: 'removed' }), 'interior');
  });

  it('returns null without regions', () => {
    assert.equal(findDefaultRegion([], { city: 'Campinas' }), null);
  });
});

describe('matchesPlanFilters', () => {
  const plan = buildPlan({ coverage: 'outpatient', accommodation: null, coPay: false });

  for (const [filters, expectedMatch] of [
    [{ coverage: null, accommodation: null, coPay: null }, true],
    [{ coverage: 'outpatient', accommodation: 'none', coPay: false }, true],
    [{ coverage: 'full' }, false],
    [{ accommodation: 'ward' }, false],
    [{ coverage: 'outpatient', coPay: true }, false],
  ]) {
    it(`returns ${expectedMatch} for ${JSON.stringify(filters)}`, () => {
      assert.equal(matchesPlanFilters(plan, filters), expectedMatch);
    });
  }
});

describe('parseAge', () => {
  it('accepts integers from 0 to 120', () => {
    assert.deepEqual(['0', '07', ' 38 ', '120'].map(parseAge), [0, 7, 38, 120]);
  });

  for (const text of ['', ' ', '121', '-1', '2,5', '2.5', '1e1', '3 8']) {
    it(`returns null for "${text}"`, () => {
      assert.equal(parseAge(text), null);
    });
  }
});

describe('quoteSelection', () => {
  const beneficiaries = [
    { id: 'holder', relationship: 'holder', age: 20 },
    { id: 'child', relationship: 'child', age: 5 },
  ];
  const catalog = buildCatalog({
    plans: [
      buildPlan({ id: 'family' }),
      buildPlan({ id: 'adult' }),
      buildPlan({ id: 'withdrawn', active: false }),
    ],
    priceBands: [
      ...buildPriceBands({ planId: 'family' }),
      ...buildPriceBands({ planId: 'adult' }).slice(1),
      ...buildPriceBands({ planId: 'withdrawn' }),
    ],
  });
  const quoteFamily = (overrides) =>
    quoteSelection(
      { region: 'campinas', planIds: ['family'], ...overrides },
      { catalog, beneficiaries },
    );

  it('prices everyone when beneficiaryIds is absent', () => {
    assert.deepEqual(quoteFamily().totals, { family: 25000 });
  });

  it('includes the holder even if beneficiaryIds does not', () => {
    const { pricedSelection } = quoteFamily({ beneficiaryIds: ['child'] });

    assert.deepEqual(pricedSelection.beneficiaryIds, ['holder', 'child']);
  });

  it('drops a beneficiary who no longer exists', () => {
    assert.deepEqual(quoteFamily({ beneficiaryIds: ['holder', 'removed'] }).totals, {
      family: 15000,
    });
  });

  it('drops withdrawn and unpriced plans from the priced selection', () => {
    const { pricedSelection } = quoteFamily({ planIds: ['withdrawn', 'adult', 'family'] });

    assert.deepEqual(pricedSelection.planIds, ['family']);
  });
});

describe('isSameSelection', () => {
  const selection = { region: 'campinas', planIds: ['a', 'b'], beneficiaryIds: ['c', 'd'] };

  it('ignores order', () => {
    const reordered = { ...selection, planIds: ['b', 'a'], beneficiaryIds: ['d', 'c'] };

    assert.equal(isSameSelection(selection, reordered), true);
  });

  for (const change of [{ region: 'santos' }, { planIds: ['a'] }, { beneficiaryIds: ['c', 'e'] }]) {
    it(`detects a change of ${Object.keys(change)}`, () => {
      assert.equal(isSameSelection({ ...selection, ...change }, selection), false);
    });
  }
});
