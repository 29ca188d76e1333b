import { extractDigits, normalizePhone } from './format.js';

const PUNCTUATED_NUMBER_PATTERN = /^[\d\s.()+/-]+$/;

/** Lower-cases and removes accents and apostrophes. The result is also the sort key for names. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function buildClientSearchText({ name, taxId, phone, street, district }) {
  return normalizeText([name, taxId, phone, street, district].join(' '));
}

/** Returns the terms of `query`. A record matches when its search text contains all of them. */
export function splitSearchTerms(query) {
  if (PUNCTUATED_NUMBER_PATTERN.test(query)) {
    return [normalizePhone(query)].filter(Boolean);
  }
  return normalizeText(query)
    .split(' ')
    .map((term) => (PUNCTUATED_NUMBER_PATTERN.test(term) ? extractDigits(term) : term))
    .filter(Boolean);
}
