import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPriceBands } from '../../../domain/test/builders.js';
import { listAnsViolations } from '../../src/services/catalog/ansRules.js';

/** Bands 1, 7 and 10 cost R$ 100, R$ 300 and R$ 600 unless overridden. */
function buildBands(centsByIndex = {}) {
  return buildPriceBands().map((band, index) => ({
    ...band,
    monthlyCents: centsByIndex[index] ?? band.monthlyCents,
  }));
}

test('tolerates a last band that rounding puts just above 6 times the first', () => {
  assert.deepEqual(listAnsViolations(buildBands({ 9: 60003 })), []);
});

test('reports a last band above 6 times the first', () => {
  assert.deepEqual(listAnsViolations(buildBands({ 9: 60100 })), [{ code: 'last_band_ratio' }]);
});

test('reports the band in which the price falls', () => {
  assert.deepEqual(listAnsViolations(buildBands({ 2: 14000 })), [
    { code: 'price_decreases', band: '24–28' },
  ]);
});

test('reports a steeper rise after the seventh band than before it', () => {
  const bands = buildBands({ 5: 23000, 6: 24000 });

  assert.deepEqual(listAnsViolations(bands), [{ code: 'upper_band_ratio' }]);
});

test('reports a table without the ten bands', () => {
  assert.deepEqual(listAnsViolations(buildBands().slice(1)), [{ code: 'nonstandard_bands' }]);
});
