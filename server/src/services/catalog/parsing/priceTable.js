import { formatAgeBand } from '@soleira/domain';
import { compareBands } from '../entries.js';
import { parseAgeBand } from './ageBand.js';
import { isEmptyCell } from './cells.js';
import { parsePrice } from './price.js';

function buildBandIssue(code, { sheet, row, bandColumn, band }) {
  return { code, sheet, row, column: bandColumn, value: band };
}

function buildPriceIssue(code, { sheet, row, priceColumn, price }) {
  return { code, sheet, row, column: priceColumn, value: price };
}

/** `+ de 59` starts at 59 after a band that ends at 58, and at 60 after one that ends at 59. */
function resolveMinAge({ minAge, isExclusive }, ranges) {
  if (!isExclusive) return minAge;
  return [minAge + 1, minAge].find((age) => ranges.some((range) => range?.maxAge === age - 1));
}

function parseSource(source, range, ranges) {
  if (range === null) {
    return {
      issue: buildBandIssue(isEmptyCell(source.band) ? 'required' : 'band_invalid', source),
    };
  }
  const minAge = resolveMinAge(range, ranges);
  if (minAge === undefined) return { issue: buildBandIssue('band_ambiguous', source) };
  const { value, error } = parsePrice(source.price);
  if (error) return { issue: buildPriceIssue(error, source) };
  return { source, band: { minAge, maxAge: range.maxAge, monthlyCents: value } };
}

/**
 * Reads the prices of one plan in one region, whether from a file, a paste or the form. An empty
 * price means no band, and a band repeated with the same price counts once.
 *
 * @param {{ band, price, sheet?, row, bandColumn, priceColumn }[]} sources Cells and locations.
 * @returns {{ bands: object[], issues: object[] }} `bands` is in age order.
 */
export function parsePriceTable(sources) {
  const ranges = sources.map((source) => parseAgeBand(source.band));
  const results = sources.flatMap((source, index) =>
    isEmptyCell(source.price) ? [] : parseSource(source, ranges[index], ranges),
  );
  const issues = results.flatMap(({ issue }) => issue ?? []);
  const candidates = results
    .filter(({ band }) => band)
    .sort((first, second) => compareBands(first.band, second.band));

  const accepted = [];
  for (const { band, source } of candidates) {
    const previous = accepted.at(-1);
    if (!previous || previous.band.maxAge < band.minAge) {
      accepted.push({ band, source });
      continue;
    }
    const other = { otherBand: formatAgeBand(previous.band), otherRow: previous.source.row };
    if (compareBands(previous.band, band) !== 0) {
      issues.push({ ...buildBandIssue('band_overlap', source), ...other });
    } else if (previous.band.monthlyCents !== band.monthlyCents) {
      issues.push({ ...buildPriceIssue('price_duplicate', source), ...other });
    }
  }
  return { bands: accepted.map(({ band }) => band), issues };
}
