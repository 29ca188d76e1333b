import { listAnsViolations } from './ansRules.js';
import {
  findBandCents,
  getEntryKind,
  getPriceTableKey,
  isSameValue,
  listDistinctBands,
  listEntries,
  listParentKeys,
  PLAN_FIELDS,
} from './entries.js';

/**
 * Describes how one entry differs. `plan` and `region` are what it is or belongs to; `before` is
 * null for an addition and `after` for a removal.
 */
export function describeDifference(key, oldEntries, newEntries) {
  const findEntry = (entryKey) => newEntries.get(entryKey) ?? oldEntries.get(entryKey);
  const kind = getEntryKind(key);
  const before = oldEntries.get(key) ?? null;
  const after = newEntries.get(key) ?? null;
  if (kind !== 'priceTable') return { key, kind, before, after, [kind]: findEntry(key) };
  const [plan, region] = listParentKeys(findEntry(key)).map(findEntry);
  return { key, kind, before, after, plan, region };
}

export function listDifferences(oldEntries, newEntries) {
  return [...new Set([...newEntries.keys(), ...oldEntries.keys()])]
    .filter((key) => !isSameValue(oldEntries.get(key), newEntries.get(key)))
    .map((key) => describeDifference(key, oldEntries, newEntries));
}

/** @returns {'added' | 'changed' | 'removed'} */
export function getDifferenceType({ before, after }) {
  if (before === null) return 'added';
  return after === null ? 'removed' : 'changed';
}

/** @returns {{ kind: string, added: number, changed: number, removed: number }[]} */
export function countDifferences(differences) {
  return ['plan', 'region', 'priceTable'].map((kind) => {
    const counts = { kind, added: 0, changed: 0, removed: 0 };
    for (const difference of differences) {
      if (difference.kind === kind) counts[getDifferenceType(difference)] += 1;
    }
    return counts;
  });
}

/** Lists the fields that differ in a plan or a region. */
export function listFieldChanges({ before, after }) {
  return PLAN_FIELDS.map((field) => ({
    field,
    before: before?.[field],
    after: after?.[field],
  })).filter((change) => change.before !== change.after);
}

/** Lists every band of a price table with its cents, or null where a side lacks the band. */
export function listPriceChanges({ before, after }) {
  const [oldBands, newBands] = [before?.bands ?? [], after?.bands ?? []];
  return listDistinctBands([...oldBands, ...newBands]).map((band) => ({
    band,
    before: findBandCents(oldBands, band),
    after: findBandCents(newBands, band),
  }));
}

/** Checks the prices that go on sale with `newEntries`. The others were confirmed earlier. */
export function listAnsWarnings(oldEntries, newEntries) {
  return listEntries(newEntries, 'priceTable').flatMap((table) => {
    const [planKey, regionKey] = listParentKeys(table);
    const [plan, region] = [newEntries.get(planKey), newEntries.get(regionKey)];
    const oldTable = oldEntries.get(getPriceTableKey(table.planId, table.region));
    const isAlreadyOnSale = oldEntries.get(planKey)?.active && isSameValue(oldTable, table);
    if (!plan.active || isAlreadyOnSale) return [];
    return listAnsViolations(table.bands).map((violation) => ({ ...violation, plan, region }));
  });
}
