import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findPriceBand,
  listBandChanges,
  listBeneficiaries,
  priceBeneficiaries,
  quotePlan,
  quotePlans,
  listUnnamedBeneficiaries,
} from '../src/index.js';
import {
  buildCatalog,
  buildClient,
  buildDependent,
  buildPlan,
  buildPriceBands,
} from './builders.js';

describe('listBeneficiaries', () => {
  it('lists the holder first, with each age on the given date', () => {
    const client = buildClient({ birthDate: '2007-01-19' });
    const dependents = [buildDependent({ birthDate: '2021-01-20', relationship: 'child' })];

    const beneficiaries = listBeneficiaries({ client, dependents, today: '2027-01-19' });

    assert.deepEqual(
      beneficiaries.map(({ relationship, age }) => `${relationship} ${age}`),
      ['holder 20', 'child 5'],
    );
  });
});

describe('findPriceBand', () => {
  for (const [age, expectedMinAge] of [
    [0, 0],
    [18, 0],
    [19, 19],
    [58, 54],
    [120, 59],
  ]) {
    it(`puts age ${age} in the band that starts at ${expectedMinAge}`, () => {
      assert.equal(findPriceBand(buildPriceBands(), age).minAge, expectedMinAge);
    });
  }
});

describe('priceBeneficiaries', () => {
  const bands = [
    { minAge: 0, maxAge: 18, monthlyCents: 10010 },
    { minAge: 19, maxAge: 23, monthlyCents: 15020 },
  ];

  it('sums the band prices in cents', () => {
    const quote = priceBeneficiaries(bands, listUnnamedBeneficiaries([20, 5]));

    assert.equal(quote.monthlyTotalCents, 25030);
  });

  it('has no total when one age has no band', () => {
    const quote = priceBeneficiaries(bands, listUnnamedBeneficiaries([20, 24]));

    assert.equal(quote.monthlyTotalCents, null);
  });

  it('lists each age without a band once', () => {
    const quote = priceBeneficiaries(bands, listUnnamedBeneficiaries([20, 24, 24, 60]));

    assert.deepEqual(quote.missingAges, [24, 60]);
  });
});

describe('quotePlans', () => {
  const beneficiaries = listUnnamedBeneficiaries([30]);

  function buildFlatBand(planId, monthlyCents, region = 'campinas') {
    return { planId, region, minAge: 0, maxAge: 999, monthlyCents };
  }

  it('sorts by total, with unpriced plans last', () => {
    const catalog = buildCatalog({
      plans: ['unpriced', 'expensive', 'cheap'].map((id) => buildPlan({ id })),
      priceBands: [buildFlatBand('expensive', 100000), buildFlatBand('cheap', 9000)],
    });

    const quotes = quotePlans({ catalog, region: 'campinas', beneficiaries });

    assert.deepEqual(
      quotes.map(({ plan }) => plan.id),
      ['cheap', 'expensive', 'unpriced'],
    );
  });

  it('uses only the prices of the given region', () => {
    const catalog = buildCatalog({
      plans: [buildPlan({ id: 'plan', regionCodes: ['campinas', 'santos'] })],
      priceBands: [buildFlatBand('plan', 9000, 'campinas'), buildFlatBand('plan', 9500, 'santos')],
    });

    const [quote] = quotePlans({ catalog, region: 'santos', beneficiaries });

    assert.equal(quote.monthlyTotalCents, 9500);
  });

  it('omits a plan that is not sold in the region', () => {
    const catalog = buildCatalog({ plans: [buildPlan({ regionCodes: ['santos'] })] });

    assert.deepEqual(quotePlans({ catalog, region: 'campinas', beneficiaries }), []);
  });

  it('has no quote for a withdrawn plan', () => {
    const catalog = buildCatalog({ plans: [buildPlan({ id: 'plan', active: false })] });

    assert.equal(quotePlan({ catalog, planId: 'plan', region: 'campinas', beneficiaries }), null);
  });
});

describe('listBandChanges', () => {
  function listChanges(birthDates, bands = buildPriceBands()) {
    const beneficiaries = birthDates.map((birthDate) => ({ birthDate }));
    const changes = listBandChanges({ bands, beneficiaries, today: '2027-01-19' });
    return changes.map(({ beneficiary, ...change }) => change);
  }

  it('includes a birthday on the 90th day', () => {
    assert.deepEqual(listChanges(['2008-04-19']), [
      { age: 19, date: '2027-04-19', monthlyTotalCents: 15000 },
    ]);
  });

  it('omits a birthday on the 91st day', () => {
    assert.deepEqual(listChanges(['2008-04-20']), []);
  });

  it("omits today's birthday, which is already priced", () => {
    assert.deepEqual(listChanges(['2008-01-19']), []);
  });

  it('omits a birthday inside a band', () => {
    assert.deepEqual(listChanges(['2015-02-01']), []);
  });

  it('dates the change of a 29 February birthday on 1 March', () => {
    assert.equal(listChanges(['2008-02-29'])[0].date, '2027-03-01');
  });

  it('accumulates the totals in date order', () => {
    assert.deepEqual(listChanges(['2003-03-10', '2008-02-05']), [
      { age: 19, date: '2027-02-05', monthlyTotalCents: 15000 + 15000 },
      { age: 24, date: '2027-03-10', monthlyTotalCents: 18000 + 15000 },
    ]);
  });

  it('has no new total when the next age has no band', () => {
    const bands = [{ minAge: 0, maxAge: 18, monthlyCents: 10000 }];

    assert.equal(listChanges(['2008-02-05'], bands)[0].monthlyTotalCents, null);
  });
});
