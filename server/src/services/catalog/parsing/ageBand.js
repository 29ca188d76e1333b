import { LIMITS, normalizeText, OPEN_ENDED_MAX_AGE } from '@soleira/domain';

const FILLER_PATTERN = /(?<![a-z])(faixa|etaria|idade|anos?|dos|de|entre|from|ages?|years?|old)\b/g;

// Matched against text without filler words and spaces.
const BAND_PATTERNS = [
  /^(?<min>\d+)(?:a|aos|ate|e|to|[-‐‑–—−])(?<max>\d+)$/,
  /^(?:ate|upto|<=|≤)(?<max>\d+)$/,
  /^(?<min>\d+)(?:ou|e|or|and)?(?:\+|>|mais|acima|emdiante|more|over|older|above|up|plus)$/,
  /^(?:apartir|>=|≥)(?<min>\d+)$/,
  /^(?<exclusive>\+|>|mais|acima|maior|maiorque|over|above)(?<min>\d+)$/,
];

/**
 * Returns `{ minAge, maxAge, isExclusive }`, or null if `cell` is not an age band. `isExclusive`
 * marks spellings such as `+ de 59`, where only the previous band tells whether 59 is included.
 */
export function parseAgeBand(cell) {
  const words = normalizeText(String(cell).replaceAll('_', ' ')).replace(FILLER_PATTERN, '');
  if (/\d\s+\d/.test(words)) return null;
  const text = words.replace(/\s|\(r\$\)/g, '');
  const pattern = BAND_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern) return null;
  const { min = 0, max = OPEN_ENDED_MAX_AGE, exclusive } = text.match(pattern).groups;
  const [minAge, maxAge] = [Number(min), Number(max)];
  if (minAge > maxAge || minAge > LIMITS.age || maxAge > OPEN_ENDED_MAX_AGE) return null;
  return { minAge, maxAge, isExclusive: exclusive !== undefined };
}

/** Spells the band in words, because Excel reads `1-5` as a date. */
export function formatBandName({ minAge, maxAge }, language) {
  const [rangeWord, openEndedWords] = language === 'en' ? ['to', 'or more'] : ['a', 'ou mais'];
  return maxAge === OPEN_ENDED_MAX_AGE
    ? `${minAge} ${openEndedWords}`
    : `${minAge} ${rangeWord} ${maxAge}`;
}
