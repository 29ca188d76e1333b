import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { hasErrors, LIMITS } from '@soleira/domain';
import { ApiError } from '../errors.js';
import { PASSWORD_LENGTH } from './passwords.js';

const HOUR_MS = 60 * 60 * 1000;

const BENEFICIARY_LIMIT_MESSAGE = `exceeds the limit of ${LIMITS.dependentCount + 1} beneficiaries`;

/** Keys are `code`, or `field.code` where the limit depends on the field. */
const LIMIT_MESSAGES = {
  too_long: `exceeds the limit of ${LIMITS.nameLength} characters`,
  note_too_long: `exceeds the limit of ${LIMITS.noteLength} characters`,
  signature_too_large: `exceeds the limit of ${LIMITS.signatureBytes / 1024} KB`,
  age_above_limit: `exceeds the limit of ${LIMITS.age} years`,
  phone_too_short: `must have at least ${LIMITS.minPhoneDigits} digits`,
  phone_too_long: `exceeds the limit of ${LIMITS.maxPhoneDigits} digits`,
  password_too_short: `must have at least ${PASSWORD_LENGTH.min} characters`,
  password_too_long: `exceeds the limit of ${PASSWORD_LENGTH.max} characters`,
  'terms.too_long': `exceeds the limit of ${LIMITS.termsLength} characters`,
  'planIds.too_many': `exceeds the limit of ${LIMITS.comparedPlanCount} plans`,
  'beneficiaryIds.too_many': BENEFICIARY_LIMIT_MESSAGE,
  'beneficiaries.too_many': BENEFICIARY_LIMIT_MESSAGE,
  'paymentDay.out_of_range': `must be an integer from 1 to ${LIMITS.paymentDay}`,
};

function describeFieldError([field, code]) {
  return `${field}: ${LIMIT_MESSAGES[`${field}.${code}`] ?? LIMIT_MESSAGES[code] ?? code}`;
}

/** Throws `invalid_payload`, naming each field, if `fieldErrors` is not empty. */
export function assertValid(fieldErrors) {
  if (!hasErrors(fieldErrors)) return;
  const message = Object.entries(fieldErrors).map(describeFieldError).join('; ');
  throw new ApiError('invalid_payload', message, fieldErrors);
}

/**
 * Runs `validateClient` or `validateDependent`. Age rules depend on the date in the user's time
 * zone, so `values` are accepted if they are valid on the date in UTC+14 or in UTC-12.
 */
export function assertValidPerson(clock, validateValues, values) {
  const validateAtOffset = (offsetHours) => {
    const localTime = new Date(clock.getNow().getTime() + offsetHours * HOUR_MS);
    return validateValues(values, { today: localTime.toISOString().slice(0, 10), isValidCpf });
  };
  const fieldErrors = validateAtOffset(14);
  if (hasErrors(fieldErrors) && hasErrors(validateAtOffset(-12))) assertValid(fieldErrors);
}
