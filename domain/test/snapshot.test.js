import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildContentHashInput,
  formatVerificationCode,
  hasSameContractContent,
  repriceSnapshot,
} from '../src/index.js';
import {
  buildCatalog,
  buildClient,
  buildDependent,
  buildPlan,
  buildPriceBands,
  buildSale,
  buildSaleSnapshot,
} from './builders.js';

function buildRaisedCatalog(increaseCents) {
  const raisePrice = (band) => ({ ...band, monthlyCents: band.monthlyCents + increaseCents });
  return buildCatalog({ priceBands: buildPriceBands().map(raisePrice) });
}

describe('buildSnapshot', () => {
  it('records a beneficiary with age, band and price', () => {
    const { clientId, ...dependent } = buildDependent({ birthDate: '2019-08-15' });

    const snapshot = buildSaleSnapshot({ dependents: [dependent], pricingDate: '2027-01-19' });

    assert.deepEqual(snapshot.beneficiaries[1], {
      ...dependent,
      age: 7,
      minAge: 0,
      maxAge: 18,
      monthlyCents: 10000,
    });
  });

  it("records all of the plan's bands in age order", () => {
    const catalog = buildCatalog({ priceBands: buildPriceBands().reverse() });

    const { bands } = buildSaleSnapshot({ catalog });

    assert.deepEqual(
      bands.map(({ minAge }) => minAge),
      [0, 19, 24, 29, 34, 39, 44, 49, 54, 59],
    );
  });

  it("omits the rep's notes and the geotag", () => {
    const client = buildClient({ notes: 'Call after six', lat: -22.9056, lng: -47.0608 });

    const snapshot = buildSaleSnapshot({ client });

    assert.doesNotMatch(JSON.stringify(snapshot), /Call after six|22\.9056|47\.0608/);
  });

  it('throws when a beneficiary has no price', () => {
    const catalog = buildCatalog({ priceBands: [] });

    assert.throws(() => buildSaleSnapshot({ catalog }), /no price in region campinas for ages 38/);
  });
});

describe('hasSameContractContent', () => {
  const client = buildClient();
  const storedSnapshot = JSON.parse(JSON.stringify(buildSaleSnapshot({ client })));

  for (const [change, overrides] of [
    ['an edited holder', { client: { ...client, name: 'Marina Prado' } }],
    ['an added dependent', { dependents: [buildDependent()] }],
    ['a new price', { catalog: buildRaisedCatalog(1) }],
    ['new terms', { catalog: buildCatalog({ plans: [buildPlan({ terms: 'Revised' })] }) }],
    ['a new start date', { sale: buildSale({ startDate: '2027-03-01' }) }],
    ['a new payment day', { sale: buildSale({ paymentDay: 5 }) }],
  ]) {
    it(`detects ${change}`, () => {
      const snapshot = buildSaleSnapshot({ client, ...overrides });

      assert.equal(hasSameContractContent(storedSnapshot, snapshot), false);
    });
  }

  for (const [change, overrides] of [
    ['the language', { language: 'pt-BR' }],
    ['a later pricing date with the same ages', { pricingDate: '2027-01-25' }],
    ['a catalogue version with the same prices', { catalog: buildCatalog({ catalogVersion: 2 }) }],
  ]) {
    it(`ignores ${change}`, () => {
      const snapshot = buildSaleSnapshot({ client, ...overrides });

      assert.equal(hasSameContractContent(storedSnapshot, snapshot), true);
    });
  }
});

describe('repriceSnapshot', () => {
  it('prices every beneficiary on the given catalogue', () => {
    const snapshot = buildSaleSnapshot({ dependents: [buildDependent()] });

    const totalCents = repriceSnapshot(snapshot, buildRaisedCatalog(500));

    assert.equal(totalCents, snapshot.monthlyTotalCents + 1000);
  });

  it('prices from the birth date, not the stored age', () => {
    const beneficiaries = [{ birthDate: '1960-08-15', age: 20 }];
    const snapshot = { ...buildSaleSnapshot(), beneficiaries };

    assert.equal(repriceSnapshot(snapshot, buildCatalog()), 60000);
  });

  it('returns null for a withdrawn plan', () => {
    const catalog = buildCatalog({ plans: [buildPlan({ active: false })] });

    assert.equal(repriceSnapshot(buildSaleSnapshot(), catalog), null);
  });
});

describe('verification', () => {
  it('joins the snapshot, signature and time with line feeds', () => {
    const content = { snapshot: '{ }', signature: 'iVBOR', signedAt: '2027-01-19T18:14:00.000Z' };

    assert.equal(buildContentHashInput(content), '{ }\niVBOR\n2027-01-19T18:14:00.000Z');
  });

  it('takes the code from the first 12 digits of contentHash', () => {
    assert.equal(formatVerificationCode('0a1b2c3d4e5f'.padEnd(64, '9')), '0A1B-2C3D-4E5F');
  });
});
