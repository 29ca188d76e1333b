// The age-band rules of ANS RN 563/2022. Operators do publish tables that break them, so a breach
// is a warning to confirm.
import { formatAgeBand, OPEN_ENDED_MAX_AGE } from '@soleira/domain';
import { compareBands } from './entries.js';

const ANS_MIN_AGES = [0, 19, 24, 29, 34, 39, 44, 49, 54, 59];

export const ANS_BANDS = ANS_MIN_AGES.map((minAge, index) => ({
  minAge,
  maxAge: index + 1 < ANS_MIN_AGES.length ? ANS_MIN_AGES[index + 1] - 1 : OPEN_ENDED_MAX_AGE,
}));

const MAX_LAST_TO_FIRST_RATIO = 6;

// Rounding each price to cents moves a ratio slightly.
const RATIO_TOLERANCE = 1.001;

function hasAnsBands(bands) {
  return (
    bands.length === ANS_BANDS.length &&
    bands.every((band, index) => compareBands(band, ANS_BANDS[index]) === 0)
  );
}

/** @param {object[]} bands One price table's bands, in age order. */
export function listAnsViolations(bands) {
  const prices = bands.map((band) => band.monthlyCents);
  const violations = bands
    .filter((band, index) => index > 0 && band.monthlyCents < prices[index - 1])
    .map((band) => ({ code: 'price_decreases', band: formatAgeBand(band) }));
  if (prices.at(-1) / prices[0] > MAX_LAST_TO_FIRST_RATIO * RATIO_TOLERANCE) {
    violations.push({ code: 'last_band_ratio' });
  }
  if (!hasAnsBands(bands)) {
    violations.push({ code: 'nonstandard_bands' });
  } else if (prices[9] / prices[6] > (prices[6] / prices[0]) * RATIO_TOLERANCE) {
    violations.push({ code: 'upper_band_ratio' });
  }
  return violations;
}
