import { deleteAllDraftChanges } from '../../repositories/catalogDraft.js';
import { findCatalog, insertCatalogVersion } from '../../repositories/catalogVersions.js';
import { recordAudit } from '../audit.js';
import { assertNoIssues, CatalogError } from './CatalogError.js';
import { listAnsWarnings, listDifferences } from './differences.js';
import { assertDraftRevision, rebaseDraft, runWithDraft } from './draft.js';
import { convertToCatalog, convertToEntries } from './entries.js';
import { reviewDraft } from './review.js';

/**
 * Stores a new immutable version and returns it. The version is the time in Unix seconds, so a
 * database restored from a backup cannot issue a version that phones already have.
 *
 * @param {object | null} actor Null for the command line.
 */
export function publishCatalog(context, actor, { regions, plans, priceBands }) {
  const { database, clock } = context;
  return runWithDraft(database, (draft) => {
    const now = clock.getNow();
    const unixSeconds = Math.floor(now.getTime() / 1000);
    const catalogVersion = Math.max(unixSeconds, draft.catalogVersion + 1);
    const catalog = {
      catalogVersion,
      regions,
      plans: plans.map((plan) => ({ ...plan, catalogVersion })),
      priceBands,
    };
    const publishedBy = actor?.id ?? null;
    insertCatalogVersion(database, { catalog, publishedAt: now.toISOString(), publishedBy });
    rebaseDraft(database, actor, draft);
    recordAudit(context, actor, 'catalog_published', { catalogVersion, planCount: plans.length });
    return catalog;
  });
}

export function assertWarningsAccepted(warnings, acceptWarnings) {
  if (warnings.length > 0 && !acceptWarnings) {
    throw new CatalogError([{ code: 'warnings_not_accepted' }], { warnings });
  }
}

function assertPublishable({ differences, warnings }, acceptWarnings) {
  if (differences.length === 0) throw new CatalogError([{ code: 'nothing_to_publish' }]);
  assertWarningsAccepted(warnings, acceptWarnings);
}

/** Publishes the draft only if it is still what the review with `revision` showed. */
export function publishDraft(context, actor, { revision, acceptWarnings }) {
  return runWithDraft(context.database, (draft) => {
    assertDraftRevision(draft, revision);
    const review = reviewDraft(draft);
    assertNoIssues(review.blockingIssues);
    assertPublishable(review, acceptWarnings);
    deleteAllDraftChanges(context.database);
    return publishCatalog(context, actor, convertToCatalog(draft.entries));
  });
}

/** Returns what publishing `catalog` again would change in the current version. */
export function reviewVersion({ catalogVersion, publishedEntries }, catalog) {
  const entries = convertToEntries(catalog);
  return {
    revision: String(catalogVersion),
    differences: listDifferences(publishedEntries, entries),
    warnings: listAnsWarnings(publishedEntries, entries),
  };
}

/** Publishes an earlier version again, unless another was published after its review. */
export function republishVersion(context, actor, { catalogVersion, revision, acceptWarnings }) {
  return runWithDraft(context.database, (draft) => {
    const catalog = findCatalog(context.database, catalogVersion);
    const review = reviewVersion(draft, catalog);
    if (revision !== review.revision) throw new CatalogError([{ code: 'stale_review' }]);
    assertPublishable(review, acceptWarnings);
    return publishCatalog(context, actor, catalog);
  });
}
