// Each check accepts a value of any type, and returns an error code or null.
import { LIMITS } from '../constants.js';
import { calculateAge, isCalendarDate, isInstant } from '../dates.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function isBlank(value) {
  return value === undefined || value === null || (typeof value === 'string' && !value.trim());
}

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Removes the fields that have no error code. */
export function collectErrors(errorCodesByField) {
  return Object.fromEntries(Object.entries(errorCodesByField).filter(([, code]) => code));
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

export function checkOptional(value, checkValue) {
  return value === undefined || value === null || value === '' ? null : checkValue(value);
}

function checkRequired(value, isValid, errorCode = 'invalid') {
  if (isBlank(value)) return 'required';
  return isValid ? null : errorCode;
}

export function checkPattern(value, pattern, errorCode) {
  return checkRequired(value, typeof value === 'string' && pattern.test(value), errorCode);
}

export function checkText(value, maxLength = LIMITS.nameLength) {
  const typeError = checkRequired(value, typeof value === 'string');
  return typeError ?? (value.length > maxLength ? 'too_long' : null);
}

export function checkNote(value) {
  if (isBlank(value)) return null;
  const errorCode = checkText(value, LIMITS.noteLength);
  return errorCode === 'too_long' ? 'note_too_long' : errorCode;
}

export function checkOption(value, options) {
  return checkRequired(value, options.includes(value));
}

export function checkInteger(value, min, max = Number.MAX_SAFE_INTEGER) {
  return checkRequired(
    value,
    Number.isInteger(value) && value >= min && value <= max,
    'out_of_range',
  );
}

export function checkUuid(value) {
  return checkPattern(value, UUID_PATTERN);
}

export function checkCalendarDate(value) {
  return checkRequired(value, isCalendarDate(value), 'invalid_date');
}

export function checkInstant(value) {
  return checkRequired(value, isInstant(value), 'invalid_date');
}

/** Requires 1 to `maxCount` distinct items, each accepted by `checkItem`. */
export function checkList(value, maxCount, checkItem) {
  if (!Array.isArray(value) || value.length === 0) return 'required';
  if (value.length > maxCount) return 'too_many';
  const hasDuplicate = new Set(value).size < value.length;
  return hasDuplicate || value.some((item) => checkItem(item)) ? 'invalid' : null;
}

export function checkEmail(value) {
  return checkText(value) ?? checkPattern(value, EMAIL_PATTERN, 'invalid_email');
}

export function checkTaxId(value, isValidCpf) {
  const formatError = checkPattern(value, /^\d{11}$/, 'invalid_tax_id');
  return formatError ?? (isValidCpf(value) ? null : 'invalid_tax_id');
}

export function checkPhone(value) {
  const formatError = checkPattern(value, /^\d+$/);
  if (formatError) return formatError;
  if (value.length < LIMITS.minPhoneDigits) return 'phone_too_short';
  return value.length > LIMITS.maxPhoneDigits ? 'phone_too_long' : null;
}

export function checkBirthDate(value, today) {
  const formatError = checkCalendarDate(value);
  if (formatError) return formatError;
  if (value > today) return 'future_date';
  return calculateAge(value, today) > LIMITS.age ? 'age_above_limit' : null;
}
