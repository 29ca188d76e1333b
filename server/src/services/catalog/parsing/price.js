const MAX_PRICE_CENTS = 99_999_99;

const CURRENCY_PATTERN = /^(R\$|BRL)\s*|\s*(R\$|BRL|reais)$/gi;

// Each captures the integer part and the fraction.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d+))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d+)$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d+)$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d+))?$/,
];

/** Rounds half up in integers. The first step removes binary noise, as in 2167.2249999999999. */
function roundToCents(integerDigits, fractionDigits) {
  const billionths = Number(fractionDigits.padEnd(9, '0').slice(0, 9));
  const hundredMillionths = Math.floor((billionths + 5) / 10);
  return Number(integerDigits) * 100 + Math.floor((hundredMillionths + 500_000) / 1_000_000);
}

/**
 * In `1.234` the separator may mark thousands or decimals. A numeric cell such as 316.844, the
 * result of a formula, is exempt when the reading as thousands is above any price.
 */
function isAmbiguous(cell, fractionDigits) {
  if (fractionDigits.length !== 3) return false;
  return typeof cell === 'string' || cell * 1000 * 100 <= MAX_PRICE_CENTS;
}

/** @returns {{ value: number } | { error: string }} The price in cents, or an issue code. */
export function parsePrice(cell) {
  const text = String(cell).trim().replace(CURRENCY_PATTERN, '');
  if (/^[-−]\s*(R\$\s*)?\d/.test(text)) return { error: 'price_not_positive' };
  // A spreadsheet saves only the digits that it shows, so 1,44E+02 may stand for 143,74.
  if (/^[\d.,]+e[+-]?\d+$/i.test(text)) return { error: 'price_scientific' };
  const pattern = AMOUNT_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern) return { error: 'price_invalid' };
  const [, integerPart, fractionDigits = ''] = text.match(pattern);
  const cents = roundToCents(integerPart.replace(/\D/g, ''), fractionDigits);
  if (cents === 0) return { error: 'price_not_positive' };
  if (isAmbiguous(cell, fractionDigits)) return { error: 'price_ambiguous' };
  return cents > MAX_PRICE_CENTS ? { error: 'price_too_high' } : { value: cents };
}
