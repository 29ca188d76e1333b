import {
  ACCOMMODATIONS,
  COVERAGES,
  LANGUAGES,
  LIMITS,
  OPEN_ENDED_MAX_AGE,
  RELATIONSHIPS,
  SEXES,
} from '../constants.js';
import { SNAPSHOT_FORMAT_VERSION } from '../snapshot.js';
import {
  checkCalendarDate,
  checkInteger,
  checkList,
  checkOption,
  checkOptional,
  checkText,
  collectErrors,
  isBlank,
  isObject,
} from './fields.js';

const MAX_BAND_COUNT = OPEN_ENDED_MAX_AGE + 1;

function checkObject(value) {
  return isObject(value) ? null : 'invalid';
}

function checkAge(value) {
  return checkInteger(value, 0, OPEN_ENDED_MAX_AGE);
}

function checkHolderFields(holder) {
  return {
    name: checkText(holder.name),
    taxId: checkText(holder.taxId),
    birthDate: checkCalendarDate(holder.birthDate),
    sex: checkOption(holder.sex, SEXES),
    phone: checkText(holder.phone),
    email: checkOptional(holder.email, checkText),
    street: checkText(holder.street),
    number: checkText(holder.number),
    complement: checkOptional(holder.complement, checkText),
    district: checkText(holder.district),
    city: checkText(holder.city),
    state: checkText(holder.state),
    postalCode: checkText(holder.postalCode),
  };
}

function checkBandFields(band) {
  return {
    minAge: checkAge(band.minAge),
    maxAge: checkAge(band.maxAge),
    monthlyCents: checkInteger(band.monthlyCents, 1),
  };
}

function checkBeneficiaryFields(beneficiary) {
  return {
    id: checkText(beneficiary.id),
    name: checkText(beneficiary.name),
    taxId: checkOptional(beneficiary.taxId, checkText),
    birthDate: checkCalendarDate(beneficiary.birthDate),
    relationship: checkOption(beneficiary.relationship, ['holder', ...RELATIONSHIPS]),
    age: checkAge(beneficiary.age),
    ...checkBandFields(beneficiary),
  };
}

function checkPlanFields(plan) {
  return {
    id: checkText(plan.id),
    name: checkText(plan.name),
    operator: checkText(plan.operator),
    operatorAnsNumber: checkOptional(plan.operatorAnsNumber, checkText),
    planAnsNumber: checkOptional(plan.planAnsNumber, checkText),
    coverage: checkOption(plan.coverage, COVERAGES),
    accommodation: checkOptional(plan.accommodation, (value) => checkOption(value, ACCOMMODATIONS)),
    coPay: checkOption(plan.coPay, [true, false]),
    waitingDays: checkInteger(plan.waitingDays, 0),
    networkSize: checkInteger(plan.networkSize, 0),
  };
}

function checkRegionFields(region) {
  return { code: checkText(region.code), name: checkText(region.name) };
}

function checkNestedObject(path, value, checkFields) {
  if (!isObject(value)) return { [path]: 'invalid' };
  const entries = Object.entries(checkFields(value));
  return Object.fromEntries(entries.map(([field, code]) => [`${path}.${field}`, code]));
}

function checkNestedList(path, items, maxCount, checkFields) {
  const listError = checkList(items, maxCount, checkObject);
  if (listError) return { [path]: listError };
  const itemCodes = items.map((item, index) =>
    checkNestedObject(`${path}.${index}`, item, checkFields),
  );
  return Object.assign({}, ...itemCodes);
}

/**
 * Checks the structure and types of a parsed snapshot, which may be any value. It checks no sum,
 * age or catalogue price, because a well-formed signed sale is never refused for a business reason.
 *
 * @returns {Record<string, string>} Error codes by field path, such as `beneficiaries.1.name`.
 */
export function validateSnapshot(snapshot) {
  if (!isObject(snapshot)) return { snapshot: 'invalid' };
  const { holder, beneficiaries, plan, region, bands, terms } = snapshot;
  const maxBeneficiaryCount = LIMITS.dependentCount + 1;
  return collectErrors({
    formatVersion: checkOption(snapshot.formatVersion, [SNAPSHOT_FORMAT_VERSION]),
    language: checkOption(snapshot.language, LANGUAGES),
    ...checkNestedObject('holder', holder, checkHolderFields),
    ...checkNestedList('beneficiaries', beneficiaries, maxBeneficiaryCount, checkBeneficiaryFields),
    ...checkNestedObject('plan', plan, checkPlanFields),
    ...checkNestedObject('region', region, checkRegionFields),
    ...checkNestedList('bands', bands, MAX_BAND_COUNT, checkBandFields),
    monthlyTotalCents: checkInteger(snapshot.monthlyTotalCents, 1),
    catalogVersion: checkInteger(snapshot.catalogVersion, 1),
    pricingDate: checkCalendarDate(snapshot.pricingDate),
    startDate: checkCalendarDate(snapshot.startDate),
    paymentDay: checkInteger(snapshot.paymentDay, 1, LIMITS.paymentDay),
    terms: isBlank(terms) ? null : checkText(terms, LIMITS.termsLength),
  });
}
