import { addCalendarDays, calculateAge, getBirthday } from './dates.js';

const BAND_CHANGE_NOTICE_DAYS = 90;

/**
 * @typedef {object} Quote
 * @property {object} plan
 * @property {object[]} bands All of the plan's price bands in the region.
 * @property {{ beneficiary: object, band: object | null }[]} lines One line for each beneficiary.
 * @property {number[]} missingAges Ages that no band covers.
 * @property {number | null} monthlyTotalCents Null when `missingAges` is not empty.
 */

/** Returns the holder followed by the dependents, each with the age on `today`. */
export function listBeneficiaries({ client, dependents, today }) {
  return [{ ...client, relationship: 'holder' }, ...dependents].map((person) => ({
    id: person.id,
    name: person.name,
    taxId: person.taxId ?? null,
    birthDate: person.birthDate,
    relationship: person.relationship,
    age: calculateAge(person.birthDate, today),
  }));
}

export function findPriceBand(bands, age) {
  return bands.find((band) => band.minAge <= age && age <= band.maxAge) ?? null;
}

/** Prices `beneficiaries`, of which only `age` is read, on the bands of one plan and region. */
export function priceBeneficiaries(bands, beneficiaries) {
  const lines = beneficiaries.map((beneficiary) => ({
    beneficiary,
    band: findPriceBand(bands, beneficiary.age),
  }));
  const unpricedLines = lines.filter((line) => line.band === null);
  const missingAges = [...new Set(unpricedLines.map((line) => line.beneficiary.age))];
  const monthlyTotalCents =
    missingAges.length > 0 ? null : lines.reduce((sum, line) => sum + line.band.monthlyCents, 0);
  return { lines, missingAges, monthlyTotalCents };
}

/** @returns {Quote[]} The active plans of `region`, cheapest first and unpriced plans last. */
export function quotePlans({ catalog, region, beneficiaries }) {
  const plans = catalog.plans.filter((plan) => plan.active && plan.regionCodes.includes(region));
  const bandsByPlanId = new Map(plans.map((plan) => [plan.id, []]));
  for (const band of catalog.priceBands) {
    if (band.region === region) bandsByPlanId.get(band.planId)?.push(band);
  }
  const getSortKey = (quote) => quote.monthlyTotalCents ?? Number.MAX_SAFE_INTEGER;
  return plans
    .map((plan) => {
      const bands = bandsByPlanId.get(plan.id);
      return { plan, bands, ...priceBeneficiaries(bands, beneficiaries) };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** @returns {Quote | null} Null when the plan is withdrawn or is not sold in `region`. */
export function quotePlan({ catalog, planId, region, beneficiaries }) {
  const plans = catalog.plans.filter((plan) => plan.id === planId);
  return quotePlans({ catalog: { ...catalog, plans }, region, beneficiaries })[0] ?? null;
}

/**
 * Lists, in date order, the birthdays of the next 90 days that move a beneficiary to another band.
 * `monthlyTotalCents` is the total of all beneficiaries on `date`, or null if a band is missing.
 *
 * @returns {{ beneficiary: object, date: string, age: number, monthlyTotalCents: number | null }[]}
 */
export function listBandChanges({ bands, beneficiaries, today }) {
  const lastDate = addCalendarDays(today, BAND_CHANGE_NOTICE_DAYS);
  const calculateTotalOn = (date) => {
    const ages = beneficiaries.map(({ birthDate }) => ({ age: calculateAge(birthDate, date) }));
    return priceBeneficiaries(bands, ages).monthlyTotalCents;
  };
  return beneficiaries
    .map((beneficiary) => {
      const age = calculateAge(beneficiary.birthDate, today) + 1;
      return { beneficiary, age, date: getBirthday(beneficiary.birthDate, age) };
    })
    .filter(({ date }) => date <= lastDate)
    .filter(({ age }) => findPriceBand(bands, age) !== findPriceBand(bands, age - 1))
    .sort((first, second) => first.date.localeCompare(second.date))
    .map((change) => ({ ...change, monthlyTotalCents: calculateTotalOn(change.date) }));
}
