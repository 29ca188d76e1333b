// Edits from the back-office forms. `values` are the texts as typed.
import { requireFound } from '../../errors.js';
import { assertNoIssues, CatalogError } from './CatalogError.js';
import { describeDifference } from './differences.js';
import { assertNoOverwrite, isKeyInUse, runWithDraft, saveUpdates } from './draft.js';
import {
  applyUpdates,
  buildPlanEntry,
  buildPriceTableUpdate,
  calculateRevision,
  countRegionPlans,
  getPlanKey,
  getRegionKey,
  isSameValue,
  listEntries,
  PLAN_FIELDS,
} from './entries.js';
import { createPlanId, createRegionCode, getPlanIdentity, getRegionIdentity } from './identity.js';
import { parseFormFields } from './parsing/planFields.js';
import { parsePriceTable } from './parsing/priceTable.js';

export function getDraftEntry(draft, key) {
  return requireFound(draft.entries.get(key), `draft entry ${key}`);
}

/** Saves one update unless the entry changed after the form was rendered with `revision`. */
function saveEntry(database, actor, draft, [key, value], revision) {
  const currentValue = draft.entries.get(key);
  const currentRevision = calculateRevision(currentValue);
  if (revision !== currentRevision && !isSameValue(value, currentValue)) {
    const updatedEntries = applyUpdates(draft.entries, [[key, value]]);
    const differences = [describeDifference(key, draft.entries, updatedEntries)];
    throw new CatalogError([{ code: 'stale_form' }], { differences, currentRevision });
  }
  saveUpdates(database, actor, draft, [[key, value]]);
}

/** Adds a plan when `planId` is absent. Returns the saved plan. */
export function savePlan({ database }, actor, { planId, values, revision }) {
  const fields = parseFormFields(values, PLAN_FIELDS);
  return runWithDraft(database, (draft) => {
    const isDuplicate = listEntries(draft.entries, 'plan').some(
      (plan) => plan.id !== planId && getPlanIdentity(plan) === getPlanIdentity(fields),
    );
    if (isDuplicate) {
      throw new CatalogError([{ code: 'duplicate_plan', field: 'name', value: fields.name }]);
    }
    const id = planId ?? createPlanId(fields, (key) => isKeyInUse(draft, key));
    const plan = buildPlanEntry({ id, ...fields });
    saveEntry(database, actor, draft, [getPlanKey(id), plan], revision);
    return plan;
  });
}

/** Withdraws a plan or puts it back on sale. Other fields keep any concurrent edit. */
export function setPlanActive({ database }, actor, { planId, active }) {
  runWithDraft(database, (draft) => {
    const key = getPlanKey(planId);
    saveUpdates(database, actor, draft, [[key, { ...getDraftEntry(draft, key), active }]]);
  });
}

/** Adds a region when `regionCode` is absent. */
export function saveRegion({ database }, actor, { regionCode, values, revision }) {
  const fields = parseFormFields(values, ['name']);
  runWithDraft(database, (draft) => {
    const isDuplicate = listEntries(draft.entries, 'region').some(
      (region) =>
        region.code !== regionCode && getRegionIdentity(region) === getRegionIdentity(fields),
    );
    if (isDuplicate) {
      throw new CatalogError([{ code: 'duplicate_region', field: 'name', value: fields.name }]);
    }
    const code = regionCode ?? createRegionCode(fields, (key) => isKeyInUse(draft, key));
    saveEntry(database, actor, draft, [getRegionKey(code), { code, ...fields }], revision);
  });
}

export function removeRegion({ database }, actor, { regionCode, revision }) {
  runWithDraft(database, (draft) => {
    if (countRegionPlans(draft.entries, regionCode) > 0) {
      throw new CatalogError([{ code: 'region_in_use' }]);
    }
    saveEntry(database, actor, draft, [getRegionKey(regionCode), null], revision);
  });
}

/** @param {{ band: string, price: string }[]} input.rows With no price at all, removes the table. */
export function savePriceTable({ database }, actor, { planId, regionCode, rows, revision }) {
  const { bands, issues } = parsePriceTable(
    rows.map((row, index) => ({ ...row, row: index + 1, bandColumn: 1, priceColumn: 2 })),
  );
  const getFieldName = ({ row, column }) => `${column === 1 ? 'band' : 'price'}${row}`;
  assertNoIssues(issues.map((issue) => ({ ...issue, field: getFieldName(issue) })));
  runWithDraft(database, (draft) => {
    const plan = getDraftEntry(draft, getPlanKey(planId));
    const region = getDraftEntry(draft, getRegionKey(regionCode));
    saveEntry(database, actor, draft, buildPriceTableUpdate(plan.id, region.code, bands), revision);
  });
}

function listMappingIssues(draft, regionCode, mappedColumns) {
  const planIds = mappedColumns.map(({ planId }) => planId);
  const conditions = {
    region_required: !draft.entries.has(getRegionKey(regionCode)),
    plan_required: planIds.length === 0 || planIds.some((id) => !draft.entries.has(getPlanKey(id))),
    plan_mapped_twice: new Set(planIds).size < planIds.length,
  };
  return Object.keys(conditions)
    .filter((code) => conditions[code])
    .map((code) => ({ code }));
}

/**
 * Replaces the region's price table of each mapped plan, and returns how many were mapped.
 *
 * @param {{ bands: object[], planId: string }[]} input.columns An empty `planId` skips a column.
 */
export function savePastedGrid({ database }, actor, { columns, regionCode, overwriteRevision }) {
  const mappedColumns = columns.filter(({ planId }) => planId);
  return runWithDraft(database, (draft) => {
    assertNoIssues(listMappingIssues(draft, regionCode, mappedColumns));
    const updates = mappedColumns.map(({ planId, bands }) =>
      buildPriceTableUpdate(planId, regionCode, bands),
    );
    assertNoOverwrite(actor, draft, updates, overwriteRevision);
    saveUpdates(database, actor, draft, updates);
    return updates.length;
  });
}
