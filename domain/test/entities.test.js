import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  decodeRecord,
  encodeRecord,
  ENTITIES,
  getClientId,
  listColumns,
  pickFields,
} from '../src/index.js';
import { buildClient, buildDependent, buildSale } from './builders.js';

function encodeRow(entity, record) {
  const values = encodeRecord(entity, record);
  return Object.fromEntries(listColumns(entity).map((column, index) => [column, values[index]]));
}

describe('encodeRecord', () => {
  it('stores deleted as an integer', () => {
    assert.equal(encodeRow('client', buildClient({ deleted: true })).deleted, 1);
  });

  it("derives a client's sort key", () => {
    assert.equal(encodeRow('client', buildClient({ name: 'Érico' })).sortName, 'erico');
  });

  it("derives a sale's beneficiary count", () => {
    assert.equal(encodeRow('sale', buildSale({ beneficiaryIds: ['a', 'b'] })).beneficiaryCount, 2);
  });
});

describe('decodeRecord', () => {
  for (const [entity, record] of [
    ['client', buildClient({ deleted: false })],
    ['dependent', buildDependent({ deleted: true })],
    ['simulation', { planIds: ['a', 'b'], beneficiaryAges: [0], totals: { a: 100, b: null } }],
    ['sale', buildSale({ reviewFlags: ['price_mismatch'] })],
    ['historyEntry', { type: 'note', text: '["not JSON"]' }],
  ]) {
    it(`restores an encoded ${entity}`, () => {
      const decodedRecord = decodeRecord(entity, encodeRow(entity, record));

      assert.deepEqual(decodedRecord, pickFields(record, ENTITIES[entity].fields));
    });
  }

  it('keeps the exact characters of a snapshot, which contentHash covers', () => {
    const sale = buildSale({ snapshot: '{ "terms":  "" }' });

    assert.equal(decodeRecord('sale', encodeRow('sale', sale)).snapshot, sale.snapshot);
  });
});

describe('getClientId', () => {
  it("returns a client's own id", () => {
    assert.equal(getClientId('client', buildClient({ id: 'client-1' })), 'client-1');
  });

  it("returns another entity's parent", () => {
    assert.equal(getClientId('sale', buildSale({ clientId: 'client-1' })), 'client-1');
  });
});
