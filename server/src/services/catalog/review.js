import { deleteAllDraftChanges, saveDraftChange } from '../../repositories/catalogDraft.js';
import { recordAudit } from '../audit.js';
import { listAnsWarnings, listDifferences } from './differences.js';
import {
  assertDraftRevision,
  calculateDraftRevision,
  hasConflict,
  runWithDraft,
  saveUpdates,
} from './draft.js';
import { buildPriceTableUpdate, listEntries, listParentKeys } from './entries.js';
import { getPlanIdentity, getRegionIdentity } from './identity.js';

/** Forms refuse duplicates, but a publication or an undone rename can still create one. */
function listDuplicateIssues(items, getIdentity, code) {
  const lastItemsByIdentity = new Map(items.map((item) => [getIdentity(item), item]));
  return items
    .filter((item) => lastItemsByIdentity.get(getIdentity(item)) !== item)
    .map((item) => ({ code, value: item.name }));
}

/** Returns what publishing the draft would change, with conflicts first, and what prevents it. */
export function reviewDraft(draft) {
  const { publishedEntries, entries } = draft;
  const differences = listDifferences(publishedEntries, entries)
    .map((difference) => ({
      ...difference,
      hasConflict: hasConflict(draft, difference.key),
      editorIds: draft.changes.get(difference.key).editorIds,
    }))
    .sort((first, second) => second.hasConflict - first.hasConflict);
  return {
    revision: calculateDraftRevision(draft),
    differences,
    warnings: listAnsWarnings(publishedEntries, entries),
    blockingIssues: [
      ...(differences[0]?.hasConflict ? [{ code: 'unresolved_conflicts' }] : []),
      ...listDuplicateIssues(listEntries(entries, 'plan'), getPlanIdentity, 'duplicate_plan'),
      ...listDuplicateIssues(listEntries(entries, 'region'), getRegionIdentity, 'duplicate_region'),
    ],
  };
}

/** Restores an entry's published value. Undoing a new plan or region removes its prices too. */
export function undoChange({ database }, actor, { key, revision }) {
  runWithDraft(database, (draft) => {
    assertDraftRevision(draft, revision);
    const restoreEntry = (entryKey) => [entryKey, draft.publishedEntries.get(entryKey) ?? null];
    const publishedValue = draft.publishedEntries.get(key);
    const orphanedTables = listEntries(draft.entries, 'priceTable').filter(
      (table) => !publishedValue && listParentKeys(table).includes(key),
    );
    const removedParentKeys = publishedValue?.bands
      ? listParentKeys(publishedValue).filter((parentKey) => !draft.entries.has(parentKey))
      : [];
    saveUpdates(database, actor, draft, [
      ...[key, ...removedParentKeys].map(restoreEntry),
      ...orphanedTables.map(({ planId, region }) => buildPriceTableUpdate(planId, region, [])),
    ]);
  });
}

/** Resolves a conflict in favour of the draft. */
export function keepChange({ database }, actor, { key, revision }) {
  runWithDraft(database, (draft) => {
    assertDraftRevision(draft, revision);
    if (!draft.changes.has(key)) return;
    const baseValue = draft.publishedEntries.get(key) ?? null;
    saveDraftChange(database, { ...draft.changes.get(key), baseValue });
  });
}

export function discardDraft(context, actor, { revision }) {
  runWithDraft(context.database, (draft) => {
    assertDraftRevision(draft, revision);
    deleteAllDraftChanges(context.database);
    recordAudit(context, actor, 'catalog_draft_discarded', { changeCount: draft.changes.size });
  });
}
