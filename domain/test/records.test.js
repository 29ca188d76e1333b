import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  normalizeClient,
  normalizeDependent,
  pickChangedFields,
  pickFields,
} from '../src/index.js';

describe('normalizeClient', () => {
  for (const [behaviour, field, input, expected] of [
    ['stores a CPF as digits with its leading zeros', 'taxId', '000.000.001-91', '00000000191'],
    ['stores a CEP as digits', 'postalCode', '01.310-100', '01310100'],
    ['stores a phone without +55', 'phone', '+55 (19) 90000-0142', '19900000142'],
    ['collapses whitespace in a name', 'name', '  Ana \t Lima ', 'Ana Lima'],
    ['keeps the line breaks inside notes', 'notes', ' Gate\n\nDog ', 'Gate\n\nDog'],
    ['stores blank text as null', 'email', '  ', null],
    ['keeps a latitude of zero', 'lat', 0, 0],
  ]) {
    it(behaviour, () => {
      assert.equal(normalizeClient({ [field]: input })[field], expected);
    });
  }
});

describe('normalizeDependent', () => {
  it('returns exactly the editable fields', () => {
    const values = normalizeDependent({ name: 'Davi', ownerId: 'another-user' });

    assert.deepEqual(values, { name: 'Davi', birthDate: null, relationship: null, taxId: null });
  });
});

describe('pickFields', () => {
  it('copies an absent field as null', () => {
    assert.deepEqual(pickFields({ name: 'Ana' }, ['email']), { email: null });
  });
});

describe('pickChangedFields', () => {
  it('returns only the fields that differ', () => {
    const changes = pickChangedFields({ name: 'Ana', notes: 'Dog' }, { name: 'Ana', notes: null });

    assert.deepEqual(changes, { notes: null });
  });

  it('compares arrays by content', () => {
    assert.deepEqual(pickChangedFields({ planIds: ['a'] }, { planIds: ['a'] }), {});
  });

  it('treats null and absent as equal', () => {
    assert.deepEqual(pickChangedFields({}, { email: null }), {});
  });
});
