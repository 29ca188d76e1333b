import { LIMITS } from './constants.js';
import { quotePlans } from './pricing.js';
import { normalizeText } from './search.js';

const REGION_NAME_SEPARATOR = / (?:e|and|-) |[,/()]/;
const REGION_NAME_PREFIX = /^(grande|regiao( metropolitana)? d[aeo]) /;

/**
 * @typedef {object} Selection What a rep chose to simulate.
 * @property {string} region
 * @property {string[]} planIds
 * @property {string[]} [beneficiaryIds] Everyone when absent. The holder is always included.
 */

/** "Campinas e região" and "Grande Campinas" name Campinas; "Salto de Pirapora" is not Salto. */
function listNamedCities(regionName) {
  return normalizeText(regionName)
    .split(REGION_NAME_SEPARATOR)
    .map((part) => part.trim().replace(REGION_NAME_PREFIX, ''));
}

/** Returns the code of the region that names `city`, else `lastRegion`, else the first region. */
export function findDefaultRegion(regions, { city, lastRegion }) {
  const cityName = city ? normalizeText(city) : null;
  const region =
    regions.find(({ name }) => normalizeText(name) === cityName) ??
    regions.find(({ name }) => listNamedCities(name).includes(cityName)) ??
    regions.find(({ code }) => code === lastRegion) ??
    regions[0];
  return region?.code ?? null;
}

/** A null filter matches every plan. The `accommodation` filter 'none' matches a null value. */
export function matchesPlanFilters(plan, filters) {
  return Object.entries(filters).every(
    ([field, value]) => value === null || value === (plan[field] ?? 'none'),
  );
}

/** Returns the age in `text`, or null unless it is an integer from 0 to `LIMITS.age`. */
export function parseAge(text) {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= LIMITS.age ? Number(text) : null;
}

/** Returns the beneficiaries of a quick quote, who have no name or birth date. */
export function listUnnamedBeneficiaries(ages) {
  return ages.map((age, index) => ({ id: `beneficiary-${index}`, age }));
}

/**
 * Prices a selection. `quotes` omits withdrawn plans, and `totals` also omits unpriced ones.
 * `pricedSelection` is what remains of the selection: the plans of `totals` and existing people.
 *
 * @param {Selection} selection
 * @param {object[]} current.beneficiaries Everyone who can be selected, with today's ages.
 */
export function quoteSelection({ region, planIds, beneficiaryIds }, { catalog, beneficiaries }) {
  const selectedBeneficiaries = beneficiaries.filter(
    ({ id, relationship }) => relationship === 'holder' || (beneficiaryIds?.includes(id) ?? true),
  );
  const plans = catalog.plans.filter(({ id }) => planIds.includes(id));
  const quotes = quotePlans({
    catalog: { ...catalog, plans },
    region,
    beneficiaries: selectedBeneficiaries,
  });
  const pricedQuotes = quotes.filter((quote) => quote.monthlyTotalCents !== null);
  return {
    quotes,
    totals: Object.fromEntries(
      pricedQuotes.map((quote) => [quote.plan.id, quote.monthlyTotalCents]),
    ),
    pricedSelection: {
      region,
      planIds: pricedQuotes.map((quote) => quote.plan.id),
      beneficiaryIds: selectedBeneficiaries.map((beneficiary) => beneficiary.id),
    },
  };
}

function hasSameIds(firstIds, secondIds) {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

/** Compares two priced selections, ignoring the order of their plans and people. */
export function isSameSelection(first, second) {
  return (
    first.region === second.region &&
    hasSameIds(first.planIds, second.planIds) &&
    hasSameIds(first.beneficiaryIds, second.beneficiaryIds)
  );
}
