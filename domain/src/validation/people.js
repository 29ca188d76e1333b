import { ADULT_AGE, RELATIONSHIPS, SEXES, STATE_CODES } from '../constants.js';
import { calculateAge } from '../dates.js';
import {
  checkBirthDate,
  checkEmail,
  checkNote,
  checkOption,
  checkOptional,
  checkPattern,
  checkPhone,
  checkTaxId,
  checkText,
  collectErrors,
} from './fields.js';

function checkHolderBirthDate(birthDate, today) {
  const dateError = checkBirthDate(birthDate, today);
  return dateError ?? (calculateAge(birthDate, today) < ADULT_AGE ? 'holder_underage' : null);
}

function checkCoordinate(value, maxDegrees) {
  return Number.isFinite(value) && Math.abs(value) <= maxDegrees ? null : 'out_of_range';
}

/**
 * @param {object} values Stored values, as `normalizeClient` returns them.
 * @returns {Record<string, string>} Error codes by field; empty when `values` is valid.
 */
export function validateClient(values, { today, isValidCpf }) {
  const hasGeotag = (values.lat ?? values.lng ?? null) !== null;
  return collectErrors({
    name: checkText(values.name),
    taxId: checkTaxId(values.taxId, isValidCpf),
    birthDate: checkHolderBirthDate(values.birthDate, today),
    sex: checkOption(values.sex, SEXES),
    phone: checkPhone(values.phone),
    email: checkOptional(values.email, checkEmail),
    street: checkText(values.street),
    number: checkText(values.number),
    complement: checkOptional(values.complement, checkText),
    district: checkText(values.district),
    city: checkText(values.city),
    state: checkOption(values.state, STATE_CODES),
    postalCode: checkPattern(values.postalCode, /^\d{8}$/, 'invalid_postal_code'),
    lat: hasGeotag ? checkCoordinate(values.lat, 90) : null,
    lng: hasGeotag ? checkCoordinate(values.lng, 180) : null,
    notes: checkNote(values.notes),
  });
}

/**
 * @param {object} values Stored values, as `normalizeDependent` returns them.
 * @returns {Record<string, string>} Error codes by field; empty when `values` is valid.
 */
export function validateDependent(values, { today, isValidCpf }) {
  const birthDateError = checkBirthDate(values.birthDate, today);
  const isAdult = !birthDateError && calculateAge(values.birthDate, today) >= ADULT_AGE;
  return collectErrors({
    name: checkText(values.name),
    birthDate: birthDateError,
    relationship: checkOption(values.relationship, RELATIONSHIPS),
    taxId:
      isAdult && !values.taxId
        ? 'adult_tax_id_required'
        : checkOptional(values.taxId, (taxId) => checkTaxId(taxId, isValidCpf)),
  });
}
