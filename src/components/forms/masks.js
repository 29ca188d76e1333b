// A mask converts between a field's value and its text. None drops a digit: surplus digits stay
// visible and fail validation, whereas a truncated paste could pass as another number.
import {
  applyMask,
  extractDigits,
  formatPhone,
  formatPostalCode,
  formatTaxId,
  normalizePhone,
} from '@soleira/domain';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SEPARATED_DATE_PATTERN = /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/;

/** The mask would restore a deleted separator, so that keystroke deletes the digit before it. */
function redirectSeparatorDeletion(text, previousText) {
  if (text.length !== previousText.length - 1) return text;
  const index = [...previousText].findIndex((character, index) => character !== text[index]);
  const isDeletion = previousText.slice(index + 1) === text.slice(index);
  if (!isDeletion || /\d/.test(previousText[index])) return text;
  return text.slice(0, index).replace(/\d\D*$/, '') + text.slice(index);
}

function createDigitMask(digitCount, formatDigits, parseDigits = extractDigits) {
  return {
    isComplete: (value) => value.length >= digitCount,
    formatValue(digits) {
      const maskedText = formatDigits(digits);
      return maskedText + digits.slice(extractDigits(maskedText).length);
    },
    parseText: (text, previousText) => parseDigits(redirectSeparatorDeletion(text, previousText)),
  };
}

export const taxIdMask = createDigitMask(11, formatTaxId);
export const postalCodeMask = createDigitMask(8, formatPostalCode);
export const phoneMask = createDigitMask(11, formatPhone, normalizePhone);

const dateDigitMask = createDigitMask(8, (digits) => applyMask(digits, '##/##/####'));

/** "4/03/1988" is a whole date when pasted, but an unfinished edit when only one part changed. */
function padPastedDate(text, previousText) {
  const parts = text.trim().match(SEPARATED_DATE_PATTERN)?.slice(1) ?? [];
  const previousParts = previousText.split('/');
  const isPaste = parts.filter((part, index) => part !== previousParts[index]).length > 1;
  return isPaste ? parts.map((part) => part.padStart(2, '0')).join('/') : text;
}

/** Shows DD/MM/YYYY. The value is `YYYY-MM-DD` with exactly 8 digits, and otherwise the digits. */
export const dateMask = {
  isComplete: dateDigitMask.isComplete,
  formatValue: (value) => dateDigitMask.formatValue(value.split('-').reverse().join('')),
  parseText(text, previousText) {
    if (ISO_DATE_PATTERN.test(text.trim())) return text.trim();
    const digits = dateDigitMask.parseText(padPastedDate(text, previousText), previousText);
    return digits.replace(/^(\d{2})(\d{2})(\d{4})$/, '$3-$2-$1');
  },
};
