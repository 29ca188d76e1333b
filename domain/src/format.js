import { OPEN_ENDED_MAX_AGE } from './constants.js';

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** Replaces each `#` of `pattern` with a digit, and ends after the last digit. */
export function applyMask(digits, pattern) {
  let masked = '';
  let digitIndex = 0;
  for (const character of pattern) {
    if (digitIndex === digits.length) break;
    masked += character === '#' ? digits[digitIndex++] : character;
  }
  return masked;
}

export function formatInteger(value, language) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, language === 'en' ? ',' : '.');
}

export function formatHundredths(hundredths, language) {
  const integerPart = formatInteger(Math.floor(hundredths / 100), language);
  const fraction = String(hundredths % 100).padStart(2, '0');
  return `${integerPart}${language === 'en' ? '.' : ','}${fraction}`;
}

/** Formats non-negative cents without the currency symbol: 104670 is `1.046,70`. */
export function formatAmount(cents) {
  return formatHundredths(cents, 'pt-BR');
}

/** Uses the Brazilian notation in both languages, with a no-break space after `R$`. */
export function formatMoney(cents) {
  return `R$\u00a0${formatAmount(cents)}`;
}

export function formatTaxId(digits) {
  return applyMask(digits, '###.###.###-##');
}

export function formatPostalCode(digits) {
  return applyMask(digits, '#####-###');
}

export function formatPhone(digits) {
  if (digits.length > 11) return digits;
  return applyMask(digits, digits.length === 11 ? '(##) #####-####' : '(##) ####-####');
}

/** Matches an area code followed by a nine-digit mobile or an eight-digit landline number. */
export function isBrazilianPhone(digits) {
  return /^[1-9]{2}(9\d{8}|[2-5]\d{7})$/.test(digits);
}

/** Returns the digits, without the country code 55 or trunk prefix 0 of a Brazilian number. */
export function normalizePhone(text) {
  // 55 is also an area code, so without the plus sign only the remaining digits can tell which.
  const digits = extractDigits(text.replace(/^\D*\+\s*55/, ''));
  const nationalNumber = digits.replace(/^(55)?0?/, '');
  return isBrazilianPhone(nationalNumber) ? nationalNumber : digits;
}

export function formatAgeBand({ minAge, maxAge }) {
  return maxAge === OPEN_ENDED_MAX_AGE ? `${minAge}+` : `${minAge}–${maxAge}`;
}

export function formatAddress({ street, number, complement, district, city, state, postalCode }) {
  const streetLine = [street, number, complement].filter(Boolean).join(', ');
  return `${streetLine} · ${district} · ${city}/${state} · ${formatPostalCode(postalCode)}`;
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
