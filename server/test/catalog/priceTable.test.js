import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAgeBand } from '@soleira/domain';
import { parsePriceTable } from '../../src/services/catalog/parsing/priceTable.js';

function parseBands(...bandNames) {
  const { bands, issues } = parsePriceTable(bandNames.map((band) => ({ band, price: '100' })));
  return { bands: bands.map(formatAgeBand), codes: issues.map(({ code }) => code) };
}

const SPELLINGS = {
  '0–18': ['00 a 18 anos', 'Até 18', 'ATE 18 ANOS', '0-18', 'Up to 18', '0 à 18'],
  '19–23': ['De 19 a 23 anos', '19 - 23', '19–23', '19 to 23 years', 'Faixa 19 a 23', '19a23'],
  '59+': ['59 ou +', '59+', '59 anos ou mais', 'A partir de 59', '>= 59', '59 or more'],
};

for (const [expected, spellings] of Object.entries(SPELLINGS)) {
  for (const spelling of spellings) {
    test(`reads "${spelling}" as ${expected}`, () => {
      assert.deepEqual(parseBands(spelling).bands, [expected]);
    });
  }
}

for (const spelling of ['+ de 59', '> 59 anos', 'Acima de 59', 'Acima de 58']) {
  test(`starts "${spelling}" at 59 after a band that ends at 58`, () => {
    assert.deepEqual(parseBands('54 a 58', spelling).bands, ['54–58', '59+']);
  });
}

for (const text of ['23 a 19', '19', '1 9 a 23', '2026-2027', 'adulto']) {
  test(`refuses "${text}" as a band`, () => {
    assert.deepEqual(parseBands(text).codes, ['band_invalid']);
  });
}

test('starts "> 59" at 60 after a band that ends at 59', () => {
  assert.deepEqual(parseBands('50 a 59', '> 59').bands, ['50–59', '60+']);
});

test('refuses "+ de 59" when no band ends just before it', () => {
  assert.deepEqual(parseBands('0 a 18', '+ de 59').codes, ['band_ambiguous']);
});

test('refuses bands that share an age', () => {
  assert.deepEqual(parseBands('0 a 18', '18 a 23').codes, ['band_overlap']);
});

test('counts a band repeated with the same price once', () => {
  assert.deepEqual(parseBands('0 a 18', 'Até 18'), { bands: ['0–18'], codes: [] });
});

test('sorts bands by age', () => {
  assert.deepEqual(parseBands('19+', '0 a 18').bands, ['0–18', '19+']);
});
