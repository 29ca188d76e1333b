import { LRUCache } from 'lru-cache';
import { getStatement, memoizeByConnection } from '../database/statements.js';

const EMPTY_CATALOG = { catalogVersion: 0, regions: [], plans: [], priceBands: [] };

// Phones that have been offline still sign on the versions just before the current one.
const CACHED_VERSION_COUNT = 3;
const getCatalogCache = memoizeByConnection(() => new LRUCache({ max: CACHED_VERSION_COUNT }));

/** Returns 0 before the first publication. */
export function getCurrentCatalogVersion(database) {
  const sql = 'SELECT coalesce(max(catalogVersion), 0) FROM catalog_versions';
  return getStatement(database, sql).pluck().get();
}

export function findCatalogJson(database, catalogVersion) {
  if (catalogVersion === 0) return JSON.stringify(EMPTY_CATALOG);
  const sql = 'SELECT content FROM catalog_versions WHERE catalogVersion = ?';
  return getStatement(database, sql).pluck().get(catalogVersion) ?? null;
}

/** The result is cached and shared, so callers must not modify it. */
export function findCatalog(database, catalogVersion) {
  if (catalogVersion === 0) return EMPTY_CATALOG;
  const sql = 'SELECT publishedAt FROM catalog_versions WHERE catalogVersion = ?';
  const publishedAt = getStatement(database, sql).pluck().get(catalogVersion);
  if (!publishedAt) return null;

  // A publication that was rolled back leaves its version number free for the next one.
  const key = `${catalogVersion} ${publishedAt}`;
  const cache = getCatalogCache(database);
  if (!cache.has(key)) cache.set(key, JSON.parse(findCatalogJson(database, catalogVersion)));
  return cache.get(key);
}

export function getCurrentCatalog(database) {
  return findCatalog(database, getCurrentCatalogVersion(database));
}

export function insertCatalogVersion(database, { catalog, publishedAt, publishedBy }) {
  const { catalogVersion, plans, regions } = catalog;
  const content = JSON.stringify(catalog);
  getStatement(
    database,
    `INSERT INTO catalog_versions
       (catalogVersion, publishedAt, publishedBy, planCount, regionCount, content)
     VALUES (?, ?, ?, ?, ?, ?)`,
  ).run(catalogVersion, publishedAt, publishedBy, plans.length, regions.length, content);
}

const SELECT_PUBLICATIONS = `
  SELECT catalogVersion, publishedAt, users.name AS publisherName, planCount, regionCount
  FROM catalog_versions LEFT JOIN users ON users.id = publishedBy`;

export function listPublications(database, { limit, offset }) {
  const sql = `${SELECT_PUBLICATIONS} ORDER BY catalogVersion DESC LIMIT ? OFFSET ?`;
  return getStatement(database, sql).all(limit, offset);
}

export function findPublication(database, catalogVersion) {
  const sql = `${SELECT_PUBLICATIONS} WHERE catalogVersion = ?`;
  return getStatement(database, sql).get(catalogVersion) ?? null;
}
