import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  formatAddress,
  formatAgeBand,
  formatInteger,
  formatMoney,
  formatPhone,
  formatPostalCode,
  formatTaxId,
  getFirstName,
  isBrazilianPhone,
  normalizePhone,
} from '../src/index.js';
import { buildClient } from './builders.js';

describe('formatMoney', () => {
  for (const [cents, expected] of [
    [0, '0,00'],
    [5, '0,05'],
    [99999, '999,99'],
    [123456789, '1.234.567,89'],
  ]) {
    it(`formats ${cents} cents as R$ ${expected}`, () => {
      assert.equal(formatMoney(cents), `R$\u00a0${expected}`);
    });
  }
});

describe('formatInteger', () => {
  it('groups with commas in English', () => {
    assert.equal(formatInteger(1250, 'en'), '1,250');
  });

  it('groups with full stops in Portuguese', () => {
    assert.equal(formatInteger(1250, 'pt-BR'), '1.250');
  });
});

describe('masks', () => {
  for (const [formatDigits, digits, expected] of [
    [formatTaxId, '', ''],
    [formatTaxId, '529', '529'],
    [formatTaxId, '5299', '529.9'],
    [formatTaxId, '00000000191', '000.000.001-91'],
    [formatPostalCode, '01310', '01310'],
    [formatPostalCode, '01310100', '01310-100'],
    [formatPhone, '', ''],
    [formatPhone, '193', '(19) 3'],
    [formatPhone, '1930000142', '(19) 3000-0142'],
    [formatPhone, '19900000142', '(19) 90000-0142'],
    [formatPhone, '351912345678', '351912345678'],
  ]) {
    it(`${formatDigits.name} shows "${digits}" as "${expected}"`, () => {
      assert.equal(formatDigits(digits), expected);
    });
  }
});

describe('normalizePhone', () => {
  for (const [behaviour, text, expected] of [
    ['removes punctuation', '(19) 90000-0142', '19900000142'],
    ['removes +55', '+55 19 90000-0142', '19900000142'],
    ['removes the country code without its plus sign', '551930000142', '1930000142'],
    ['removes the trunk prefix', '019 90000-0142', '19900000142'],
    ['keeps area code 55 of a mobile number', '(55) 99000-0142', '55990000142'],
    ['keeps area code 55 of a landline', '(55) 3000-0142', '5530000142'],
    ['keeps area code 55 after +55', '+55 55 99000-0142', '55990000142'],
    ['does not take +55 for a missing area code', '+55 99000-0142', '990000142'],
    ['keeps the country code of a foreign number', '+351 912 345 678', '351912345678'],
  ]) {
    it(behaviour, () => {
      assert.equal(normalizePhone(text), expected);
    });
  }
});

describe('isBrazilianPhone', () => {
  for (const [behaviour, digits, expected] of [
    ['accepts a mobile number', '19900000142', true],
    ['accepts a landline', '1930000142', true],
    ['rejects 11 digits without the mobile prefix 9', '14155550142', false],
    ['rejects an area code that contains 0', '10900000142', false],
  ]) {
    it(behaviour, () => {
      assert.equal(isBrazilianPhone(digits), expected);
    });
  }
});

describe('formatAgeBand', () => {
  it('shows both bounds of a closed band', () => {
    assert.equal(formatAgeBand({ minAge: 0, maxAge: 18 }), '0–18');
  });

  it('hides the upper bound of an open-ended band', () => {
    assert.equal(formatAgeBand({ minAge: 59, maxAge: 999 }), '59+');
  });
});

describe('formatAddress', () => {
  it('omits an absent complement', () => {
    const client = buildClient({ complement: null });

    assert.equal(formatAddress(client), 'Rua das Acácias, 120 · Cambuí · Campinas/SP · 13025-000');
  });

  it('puts the complement after the number', () => {
    const client = buildClient({ number: 's/n', complement: 'fundos' });

    assert.match(formatAddress(client), /, s\/n, fundos · /);
  });
});

describe('getFirstName', () => {
  it('returns the first word', () => {
    assert.equal(getFirstName(' Érico  Valente'), 'Érico');
  });
});
