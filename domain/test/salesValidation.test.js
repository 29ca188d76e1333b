import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  validateDecision,
  validateHistoryEntry,
  validateSale,
  validateSimulation,
} from '../src/index.js';
import { buildSale } from './builders.js';

function buildIds(count) {
  return Array.from({ length: count }, () => randomUUID());
}

describe('validateSale', () => {
  it('accepts a holder with 10 dependents', () => {
    assert.deepEqual(validateSale(buildSale({ beneficiaryIds: buildIds(11) })), {});
  });

  it('accepts payment day 28', () => {
    assert.deepEqual(validateSale(buildSale({ paymentDay: 28 })), {});
  });

  for (const [description, field, value, expectedCode] of [
    ['payment day 0', 'paymentDay', 0, 'out_of_range'],
    ['payment day 29', 'paymentDay', 29, 'out_of_range'],
    ['a fraction of a cent', 'monthlyTotalCents', 250.5, 'out_of_range'],
    ['no beneficiaries', 'beneficiaryIds', [], 'required'],
    ['12 beneficiaries', 'beneficiaryIds', buildIds(12), 'too_many'],
    ['a repeated beneficiary', 'beneficiaryIds', Array(2).fill(randomUUID()), 'invalid'],
    ['a start date that does not exist', 'startDate', '2027-02-29', 'invalid_date'],
    ['an unknown status', 'status', 'paid', 'invalid'],
  ]) {
    it(`rejects ${description}`, () => {
      assert.deepEqual(validateSale(buildSale({ [field]: value })), { [field]: expectedCode });
    });
  }
});

describe('validateSimulation', () => {
  const simulation = {
    region: 'campinas',
    planIds: ['a', 'b', 'c'],
    beneficiaryIds: buildIds(2),
    beneficiaryAges: [20, 0],
    totals: { a: 25000, b: 30000, c: null },
    catalogVersion: 1,
  };

  it('accepts three plans, of which one is unpriced', () => {
    assert.deepEqual(validateSimulation(simulation), {});
  });

  for (const [description, field, value, expectedCode] of [
    ['a fourth plan', 'planIds', ['a', 'b', 'c', 'd'], 'too_many'],
    ['fewer ages than beneficiaries', 'beneficiaryAges', [20], 'invalid'],
    ['a total that is a string', 'totals', { a: '250,00' }, 'invalid'],
  ]) {
    it(`rejects ${description}`, () => {
      const errors = validateSimulation({ ...simulation, [field]: value });

      assert.deepEqual(errors, { [field]: expectedCode });
    });
  }
});

describe('validateDecision', () => {
  it('accepts an approval without a reason', () => {
    assert.deepEqual(validateDecision({ decision: 'approve' }), {});
  });

  it('accepts a rejection with a reason', () => {
    assert.deepEqual(validateDecision({ decision: 'reject', reason: 'Wrong birth date' }), {});
  });

  it('requires a reason for a rejection', () => {
    assert.deepEqual(validateDecision({ decision: 'reject', reason: ' ' }), { reason: 'required' });
  });

  it('rejects an unknown decision', () => {
    assert.deepEqual(validateDecision({ decision: 'defer' }), { decision: 'invalid' });
  });
});

describe('validateHistoryEntry', () => {
  const visit = { type: 'visit', outcome: 'not_home', at: '2027-01-19T18:14:00.000Z' };

  it('accepts a contact without a note', () => {
    assert.deepEqual(validateHistoryEntry(visit), {});
  });

  it('rejects a sale status as the outcome of a contact', () => {
    assert.deepEqual(validateHistoryEntry({ ...visit, outcome: 'signed' }), { outcome: 'invalid' });
  });

  it('rejects a follow-up without a time', () => {
    const errors = validateHistoryEntry({ ...visit, followUpAt: '2027-01-20' });

    assert.deepEqual(errors, { followUpAt: 'invalid_date' });
  });

  it('requires the saleId of a status change', () => {
    const errors = validateHistoryEntry({ ...visit, type: 'status_change', outcome: 'signed' });

    assert.deepEqual(errors, { saleId: 'required' });
  });
});
