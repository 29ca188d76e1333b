import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '@soleira/domain';
import { parsePrice } from '../../src/services/catalog/parsing/price.js';

const VALID_PRICES = [
  ['R$ 1.046,70', 104670],
  ['1,046.70', 104670],
  ['1 046,70', 104670],
  ['1046.7', 104670],
  ['310', 31000],
  ['1310.0799999999999', 131008],
  ['1310.0849999999999', 131009],
  ['99,9999', 10000],
  [19.99, 1999],
  [316.845, 31685],
];

const INVALID_PRICES = [
  ['1.234', 'price_ambiguous'],
  ['R$ 1,234', 'price_ambiguous'],
  [1.234, 'price_ambiguous'],
  ['0,00', 'price_not_positive'],
  ['-R$ 12,00', 'price_not_positive'],
  [-12, 'price_not_positive'],
  ['sob consulta', 'price_invalid'],
  ['12.34,56', 'price_invalid'],
  ['US$ 12.00', 'price_invalid'],
  ['1,44E+02', 'price_scientific'],
  ['100.000,00', 'price_too_high'],
];

for (const [cell, value] of VALID_PRICES) {
  test(`reads the ${typeof cell} ${cell} as ${value} cents`, () => {
    assert.deepEqual(parsePrice(cell), { value });
  });
}

for (const [cell, error] of INVALID_PRICES) {
  test(`refuses the ${typeof cell} ${cell} with ${error}`, () => {
    assert.deepEqual(parsePrice(cell), { error });
  });
}

test('reads every amount up to R$ 500,00 exactly, as text and as a number', () => {
  const amounts = Array.from({ length: 50_000 }, (_, index) => index + 1);

  const misreadAmounts = amounts.filter(
    (cents) =>
      parsePrice(formatMoney(cents)).value !== cents || parsePrice(cents / 100).value !== cents,
  );

  assert.deepEqual(misreadAmounts, []);
});
