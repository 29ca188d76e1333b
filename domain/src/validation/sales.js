import { LIMITS } from '../constants.js';
import { SALE_STATUSES } from '../saleStatus.js';
import {
  checkCalendarDate,
  checkInteger,
  checkList,
  checkNote,
  checkOption,
  checkOptional,
  checkText,
  checkUuid,
  collectErrors,
  isBlank,
  isObject,
} from './fields.js';

function checkBeneficiaryIds(beneficiaryIds) {
  return checkList(beneficiaryIds, LIMITS.dependentCount + 1, checkUuid);
}

function checkBeneficiaryAges({ beneficiaryAges, beneficiaryIds }) {
  const isValid =
    Array.isArray(beneficiaryAges) &&
    beneficiaryAges.length === beneficiaryIds?.length &&
    beneficiaryAges.every((age) => !checkInteger(age, 0));
  return isValid ? null : 'invalid';
}

function checkTotals(totals) {
  const isValidTotal = (total) => total === null || !checkInteger(total, 1);
  const isValid =
    isObject(totals) &&
    !checkList(Object.keys(totals), LIMITS.comparedPlanCount, checkText) &&
    Object.values(totals).every(isValidTotal);
  return isValid ? null : 'invalid';
}

export function validateSimulation(values) {
  return collectErrors({
    region: checkText(values.region),
    planIds: checkList(values.planIds, LIMITS.comparedPlanCount, checkText),
    beneficiaryIds: checkBeneficiaryIds(values.beneficiaryIds),
    beneficiaryAges: checkBeneficiaryAges(values),
    totals: checkTotals(values.totals),
    catalogVersion: checkInteger(values.catalogVersion, 1),
  });
}

export function validateSale(values) {
  return collectErrors({
    simulationId: checkOptional(values.simulationId, checkUuid),
    previousSaleId: checkOptional(values.previousSaleId, checkUuid),
    planId: checkText(values.planId),
    planName: checkText(values.planName),
    region: checkText(values.region),
    beneficiaryIds: checkBeneficiaryIds(values.beneficiaryIds),
    monthlyTotalCents: checkInteger(values.monthlyTotalCents, 1),
    startDate: checkCalendarDate(values.startDate),
    paymentDay: checkInteger(values.paymentDay, 1, LIMITS.paymentDay),
    status: checkOption(values.status, SALE_STATUSES),
  });
}

export function validateDecision({ decision, reason }) {
  return collectErrors({
    decision: checkOption(decision, ['approve', 'reject']),
    reason: decision === 'reject' && isBlank(reason) ? 'required' : checkNote(reason),
  });
}
