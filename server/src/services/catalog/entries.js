// For editing, a catalogue is a Map of entries: one for each region, plan and price table. A price
// table is `{ planId, region, bands }`.
import { createHash } from 'node:crypto';
import { pickFields } from '@soleira/domain';
import isDeepEqual from 'fast-deep-equal';

export const PLAN_FIELDS = [
  'name',
  'operator',
  'coverage',
  'accommodation',
  'coPay',
  'waitingDays',
  'networkSize',
  'active',
  'operatorAnsNumber',
  'planAnsNumber',
  'terms',
];

export const getRegionKey = (code) => `region/${code}`;
export const getPlanKey = (planId) => `plan/${planId}`;
export const getPriceTableKey = (planId, region) => `priceTable/${planId}/${region}`;

/** @returns {'region' | 'plan' | 'priceTable'} */
export function getEntryKind(key) {
  return key.slice(0, key.indexOf('/'));
}

export function listEntries(entries, kind) {
  return [...entries].filter(([key]) => getEntryKind(key) === kind).map(([, value]) => value);
}

/** Fixes the order of the fields, on which `calculateRevision` depends. */
export function buildPlanEntry(plan) {
  return pickFields(plan, ['id', ...PLAN_FIELDS]);
}

/** Returns a `[key, value]` update. A table with no bands is removed. */
export function buildPriceTableUpdate(planId, region, bands) {
  return [getPriceTableKey(planId, region), bands.length > 0 ? { planId, region, bands } : null];
}

export function listParentKeys(priceTable) {
  return [getPlanKey(priceTable.planId), getRegionKey(priceTable.region)];
}

export function isSameValue(first = null, second = null) {
  return isDeepEqual(first, second);
}

/** A form sends back the revision of what it showed, so that a concurrent edit is detected. */
export function calculateRevision(value = null) {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

/** Returns a copy of `entries` with each `[key, value]` applied. A null value removes its entry. */
export function applyUpdates(entries, updates) {
  const updatedEntries = new Map(entries);
  for (const [key, value] of updates) {
    if (value === null) updatedEntries.delete(key);
    else updatedEntries.set(key, value);
  }
  return updatedEntries;
}

export function compareBands(first, second) {
  return first.minAge - second.minAge || first.maxAge - second.maxAge;
}

/** Returns each age range of `bands` once, in order. */
export function listDistinctBands(bands) {
  const ranges = new Map();
  for (const { minAge, maxAge } of bands) ranges.set(`${minAge}-${maxAge}`, { minAge, maxAge });
  return [...ranges.values()].sort(compareBands);
}

/** Returns the price of the band with exactly the ages of `range`, or null. */
export function findBandCents(bands, range) {
  return bands.find((band) => compareBands(band, range) === 0)?.monthlyCents ?? null;
}

export function convertToEntries({ regions, plans, priceBands }) {
  const entries = new Map([
    ...regions.map(({ code, name }) => [getRegionKey(code), { code, name }]),
    ...plans.map((plan) => [getPlanKey(plan.id), buildPlanEntry(plan)]),
  ]);
  for (const { planId, region, minAge, maxAge, monthlyCents } of priceBands) {
    const key = getPriceTableKey(planId, region);
    if (!entries.has(key)) entries.set(key, { planId, region, bands: [] });
    entries.get(key).bands.push({ minAge, maxAge, monthlyCents });
  }
  for (const { bands } of listEntries(entries, 'priceTable')) bands.sort(compareBands);
  return entries;
}

/** @returns {Map<string, object[]>} The price tables of every plan, by plan id. */
export function groupPriceTablesByPlan(entries) {
  const tablesByPlanId = new Map(listEntries(entries, 'plan').map(({ id }) => [id, []]));
  for (const table of listEntries(entries, 'priceTable')) {
    tablesByPlanId.get(table.planId).push(table);
  }
  return tablesByPlanId;
}

export function countRegionPlans(entries, regionCode) {
  return listEntries(entries, 'priceTable').filter(({ region }) => region === regionCode).length;
}

export function convertToCatalog(entries) {
  const tablesByPlanId = groupPriceTablesByPlan(entries);
  return {
    regions: listEntries(entries, 'region'),
    plans: listEntries(entries, 'plan').map((plan) => ({
      ...plan,
      regionCodes: tablesByPlanId.get(plan.id).map(({ region }) => region),
    })),
    priceBands: listEntries(entries, 'priceTable').flatMap(({ planId, region, bands }) =>
      bands.map((band) => ({ planId, region, ...band })),
    ),
  };
}
