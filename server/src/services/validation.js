import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { hasErrors, LIMITS } from '@soleira/domain';
import { ApiError } from '../errors.js';

const HOUR_MS = 60 * 60 * 1000;

const LIMIT_MESSAGES = {
  too_long: `exceeds the limit of ${LIMITS.nameLength} characters`,
  note_too_long: `exceeds the limit of ${LIMITS.noteLength} characters`,
  signature_too_large: `exceeds the limit of ${LIMITS.signatureBytes / 1024} KB`,
};

/** Throws `invalid_payload`, naming each field, if `fieldErrors` is not empty. */
export function assertValid(fieldErrors) {
  if (!hasErrors(fieldErrors)) return;
  const message = Object.entries(fieldErrors)
    .map(([field, code]) => `${field}: ${LIMIT_MESSAGES[code] ?? code}`)
    .join('; ');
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
