import { runInTransaction } from '../../database/statements.js';
import {
  getCurrentCatalogVersion,
  insertCatalogVersion,
} from '../../repositories/catalogVersions.js';
import { recordAudit } from '../audit.js';

/**
 * Stores a new immutable version and returns it. The version is the time in Unix seconds, so a
 * database restored from a backup cannot issue a version that phones already have.
 *
 * @param {object | null} actor Null for the command line.
 */
export function publishCatalog(context, actor, { regions, plans, priceBands }) {
  const { database, clock } = context;
  return runInTransaction(database, () => {
    const now = clock.getNow();
    const unixSeconds = Math.floor(now.getTime() / 1000);
    const catalogVersion = Math.max(unixSeconds, getCurrentCatalogVersion(database) + 1);
    const catalog = {
      catalogVersion,
      regions,
      plans: plans.map((plan) => ({ ...plan, catalogVersion })),
      priceBands,
    };
    const publishedBy = actor?.id ?? null;
    insertCatalogVersion(database, { catalog, publishedAt: now.toISOString(), publishedBy });
    recordAudit(context, actor, 'catalog_published', { catalogVersion, planCount: plans.length });
    return catalog;
  });
}
