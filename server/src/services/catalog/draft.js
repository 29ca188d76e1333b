// The draft stores only its changes, so it follows every publication in the entries that it has
// not changed. Functions that take a loaded `draft` run in the transaction that loaded it.
import { pickChangedFields } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import {
  deleteDraftChange,
  listDraftChanges,
  saveDraftChange,
} from '../../repositories/catalogDraft.js';
import { getCurrentCatalog } from '../../repositories/catalogVersions.js';
import { CatalogError } from './CatalogError.js';
import { describeDifference } from './differences.js';
import {
  applyUpdates,
  calculateRevision,
  convertToEntries,
  isSameValue,
  listEntries,
  listParentKeys,
} from './entries.js';

const entriesByCatalog = new WeakMap();

function getPublishedEntries(catalog) {
  if (!entriesByCatalog.has(catalog)) entriesByCatalog.set(catalog, convertToEntries(catalog));
  return entriesByCatalog.get(catalog);
}

export function loadDraft(database) {
  const catalog = getCurrentCatalog(database);
  const publishedEntries = getPublishedEntries(catalog);
  const changes = listDraftChanges(database);
  const updates = changes.map(({ key, value }) => [key, value]);
  return {
    catalogVersion: catalog.catalogVersion,
    publishedEntries,
    entries: applyUpdates(publishedEntries, updates),
    changes: new Map(changes.map((change) => [change.key, change])),
  };
}

/** Runs `callback(draft)` in a write transaction. */
export function runWithDraft(database, callback) {
  return runInTransaction(database, () => callback(loadDraft(database)));
}

/** Changes with every edit and every publication. */
export function calculateDraftRevision(draft) {
  return calculateRevision([draft.catalogVersion, ...draft.changes.values()]);
}

export function assertDraftRevision(draft, revision) {
  if (revision !== calculateDraftRevision(draft))
    throw new CatalogError([{ code: 'stale_review' }]);
}

export function isKeyInUse(draft, key) {
  return draft.entries.has(key) || draft.publishedEntries.has(key);
}

/** A change conflicts when its entry was published with another value after the change began. */
export function hasConflict(draft, key) {
  return !isSameValue(draft.changes.get(key).baseValue, draft.publishedEntries.get(key));
}

/** Saves `[key, value]` updates. An entry set to its published value is no longer a change. */
export function saveUpdates(database, actor, draft, updates) {
  for (const [key, value] of updates) {
    const publishedValue = draft.publishedEntries.get(key) ?? null;
    if (isSameValue(value, publishedValue)) {
      deleteDraftChange(database, key);
    } else if (!isSameValue(value, draft.entries.get(key))) {
      const change = draft.changes.get(key) ?? { key, baseValue: publishedValue, editorIds: [] };
      const editorIds = [...new Set([...change.editorIds, actor?.id ?? null])];
      saveDraftChange(database, { ...change, value, editorIds });
    }
  }
}

function overwritesChange(change, value) {
  if (change.value === null || value === null) return change.value !== value;
  const editedFields = pickChangedFields(change.baseValue ?? {}, change.value);
  return Object.keys(pickChangedFields(value, editedFields)).length > 0;
}

/**
 * Refuses an import or a paste that would replace another user's unpublished edits, unless
 * `overwriteRevision` shows that `actor` confirmed it for the draft as it is now.
 */
export function assertNoOverwrite(actor, draft, updates, overwriteRevision) {
  const isOtherUser = (editorId) => editorId !== (actor?.id ?? null);
  const overwritingUpdates = [...updates].filter(([key, value]) => {
    const change = draft.changes.get(key);
    return change?.editorIds.some(isOtherUser) && overwritesChange(change, value);
  });
  if (overwritingUpdates.length === 0) return;
  const revision = calculateDraftRevision(draft);
  if (overwriteRevision === revision) return;
  const updatedEntries = applyUpdates(draft.entries, updates);
  const differences = overwritingUpdates.map(([key]) =>
    describeDifference(key, draft.entries, updatedEntries),
  );
  throw new CatalogError([{ code: 'overwrites_draft' }], {
    differences,
    overwriteRevision: revision,
  });
}

/**
 * Runs after a publication. Drops the changes that are now published, and keeps in the draft any
 * plan or region that one of its price tables still needs.
 */
export function rebaseDraft(database, actor, previousDraft) {
  if (previousDraft.changes.size === 0) return;
  const draft = loadDraft(database);
  const currentValues = [...draft.changes.values()].map(({ key, value }) => [key, value]);
  const missingParents = listEntries(draft.entries, 'priceTable')
    .flatMap(listParentKeys)
    .filter((key) => !draft.entries.has(key))
    .map((key) => [key, draft.publishedEntries.get(key) ?? previousDraft.entries.get(key)]);
  saveUpdates(database, actor, draft, [...currentValues, ...missingParents]);
}
