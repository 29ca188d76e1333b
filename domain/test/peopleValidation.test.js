import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

import { validateClient, validateDependent } from '../src/index.js';
import { buildClient, buildDependent, buildTaxId } from './builders.js';

const context = { today: '2027-01-19', isValidCpf };

describe('validateClient', () => {
  for (const [description, overrides] of [
    ['a CPF with leading zeros', { taxId: '00000000191' }],
    ['a holder who turns 18 today', { birthDate: '2009-01-19' }],
    ['a phone of 10 digits', { phone: '1930000142' }],
    ['a foreign phone', { phone: '351912345678' }],
    ['no e-mail', { email: null }],
    ['the house number "s/n"', { number: 's/n' }],
    ['a name of 200 characters', { name: 'a'.repeat(200) }],
    ['a geotag on the equator', { lat: 0, lng: -51.07 }],
  ]) {
    it(`accepts ${description}`, () => {
      assert.deepEqual(validateClient(buildClient(overrides), context), {});
    });
  }

  for (const [description, field, value, expectedCode] of [
    ['a blank name', 'name', '  ', 'required'],
    ['a name of 201 characters', 'name', 'a'.repeat(201), 'too_long'],
    ['a name that is not a string', 'name', ['Ana'], 'invalid'],
    ['a wrong CPF check digit', 'taxId', '52998224726', 'invalid_tax_id'],
    ['a CPF of one repeated digit', 'taxId', '11111111111', 'invalid_tax_id'],
    ['a CPF stored with its mask', 'taxId', '529.982.247-25', 'invalid_tax_id'],
    ['a birth date that does not exist', 'birthDate', '2001-02-31', 'invalid_date'],
    ['a future birth date', 'birthDate', '2027-01-20', 'future_date'],
    ['a holder who turns 18 tomorrow', 'birthDate', '2009-01-20', 'holder_underage'],
    ['an age of 121', 'birthDate', '1906-01-19', 'age_above_limit'],
    ['a phone of 9 digits', 'phone', '900000142', 'phone_too_short'],
    ['a phone of 16 digits', 'phone', '1'.repeat(16), 'phone_too_long'],
    ['an e-mail without a top-level domain', 'email', 'ana@example', 'invalid_email'],
    ['an unknown state', 'state', 'XX', 'invalid'],
    ['a CEP of 7 digits', 'postalCode', '1302500', 'invalid_postal_code'],
    ['notes of 5,001 characters', 'notes', 'a'.repeat(5001), 'note_too_long'],
  ]) {
    it(`rejects ${description}`, () => {
      const errors = validateClient(buildClient({ [field]: value }), context);

      assert.deepEqual(errors, { [field]: expectedCode });
    });
  }

  it('rejects a latitude without a longitude', () => {
    assert.deepEqual(validateClient(buildClient({ lat: -22.9 }), context), { lng: 'out_of_range' });
  });
});

describe('validateDependent', () => {
  it('accepts a minor without a CPF', () => {
    const dependent = buildDependent({ birthDate: '2009-01-20', taxId: null });

    assert.deepEqual(validateDependent(dependent, context), {});
  });

  it('accepts an adult with a CPF', () => {
    const dependent = buildDependent({ birthDate: '2009-01-19', taxId: buildTaxId(1) });

    assert.deepEqual(validateDependent(dependent, context), {});
  });

  it('accepts a dependent born today', () => {
    assert.deepEqual(validateDependent(buildDependent({ birthDate: '2027-01-19' }), context), {});
  });

  it('requires a CPF from the 18th birthday', () => {
    const dependent = buildDependent({ birthDate: '2009-01-19', taxId: null });

    assert.deepEqual(validateDependent(dependent, context), { taxId: 'adult_tax_id_required' });
  });

  it("checks a minor's CPF when there is one", () => {
    const dependent = buildDependent({ taxId: '52998224726' });

    assert.deepEqual(validateDependent(dependent, context), { taxId: 'invalid_tax_id' });
  });

  it('rejects the relationship "holder"', () => {
    const dependent = buildDependent({ relationship: 'holder' });

    assert.deepEqual(validateDependent(dependent, context), { relationship: 'invalid' });
  });
});
