import { recordAudit } from '../audit.js';
import { assertNoIssues } from './CatalogError.js';
import { getDefaultTerms } from './defaultTerms.js';
import { listAnsWarnings, listDifferences } from './differences.js';
import { assertNoOverwrite, isKeyInUse, runWithDraft, saveUpdates } from './draft.js';
import {
  applyUpdates,
  buildPlanEntry,
  buildPriceTableUpdate,
  convertToCatalog,
  getPlanKey,
  getRegionKey,
  listEntries,
} from './entries.js';
import { createPlanId, createRegionCode, getPlanIdentity, getRegionIdentity } from './identity.js';
import { parseCatalogFileInWorker } from './parsing/parseInWorker.js';
import { assertWarningsAccepted, publishCatalog } from './publish.js';

const FIELDS_REQUIRED_IN_NEW_PLAN = ['waitingDays', 'networkSize'];

function indexByIdentity(entries) {
  const indexKind = (kind, getIdentity) =>
    new Map(listEntries(entries, kind).map((entry) => [getIdentity(entry), entry]));
  return {
    plans: indexKind('plan', getPlanIdentity),
    regions: indexKind('region', getRegionIdentity),
  };
}

/** Returns the updates that bring the file's plans into `targetEntries`, keeping existing ids. */
function buildUpdates(filePlans, { draft, targetEntries, defaultTerms }) {
  const updates = new Map();
  const target = indexByIdentity(targetEntries);
  // Publishing a plan or region that so far exists only in the draft must not give it a second id.
  const draftOnly = indexByIdentity([...draft.entries].filter(([key]) => !targetEntries.has(key)));
  const isKeyUsed = (key) => updates.has(key) || isKeyInUse(draft, key);

  function findOrAddRegion(name) {
    const identity = getRegionIdentity({ name });
    if (!target.regions.has(identity)) {
      const code = draftOnly.regions.get(identity)?.code ?? createRegionCode({ name }, isKeyUsed);
      target.regions.set(identity, { code, name });
      updates.set(getRegionKey(code), { code, name });
    }
    return target.regions.get(identity);
  }

  function mergePlan(fields) {
    const identity = getPlanIdentity(fields);
    const plan = target.plans.get(identity);
    // A match ignores case and accents, so the catalogue's spelling stays.
    if (plan) return { ...plan, ...fields, name: plan.name, operator: plan.operator };
    const id = draftOnly.plans.get(identity)?.id ?? createPlanId(fields, isKeyUsed);
    return { id, active: true, terms: defaultTerms, ...fields };
  }

  const issues = [];
  for (const { fields, location, priceTables } of filePlans) {
    const plan = buildPlanEntry(mergePlan(fields));
    const columnNames = FIELDS_REQUIRED_IN_NEW_PLAN.filter((field) => plan[field] === null);
    if (columnNames.length > 0)
      issues.push({ code: 'new_plan_incomplete', ...location, columnNames });
    updates.set(getPlanKey(plan.id), plan);
    for (const { regionName, bands } of priceTables) {
      updates.set(...buildPriceTableUpdate(plan.id, findOrAddRegion(regionName).code, bands));
    }
  }
  assertNoIssues(issues);
  return updates;
}

/**
 * Imports a CSV or xlsx file into the draft. With `publish`, applies it to the current version
 * instead and publishes the result, which leaves the draft's edits unpublished and intact.
 *
 * @param {Buffer} input.content
 * @returns The file's `summary`, the `differences` and ANS `warnings` that it brought, and the new
 *   `catalogVersion` if one was published.
 */
export async function importCatalog(context, actor, input) {
  const { content, fileName, publish, acceptWarnings, overwriteRevision } = input;
  const { database } = context;
  const { plans, summary } = await parseCatalogFileInWorker(content);
  return runWithDraft(database, (draft) => {
    const targetEntries = publish ? draft.publishedEntries : draft.entries;
    const defaultTerms = getDefaultTerms(database);
    const updates = buildUpdates(plans, { draft, targetEntries, defaultTerms });
    const entries = applyUpdates(targetEntries, updates);
    const differences = listDifferences(targetEntries, entries);
    const warnings = listAnsWarnings(targetEntries, entries);
    const result = { summary, differences, warnings, catalogVersion: null };
    if (differences.length === 0) return result;

    recordAudit(context, actor, 'catalog_imported', { fileName, changeCount: differences.length });
    if (!publish) {
      assertNoOverwrite(actor, draft, updates, overwriteRevision);
      saveUpdates(database, actor, draft, updates);
      return result;
    }
    assertWarningsAccepted(warnings, acceptWarnings);
    const { catalogVersion } = publishCatalog(context, actor, convertToCatalog(entries));
    return { ...result, catalogVersion };
  });
}
