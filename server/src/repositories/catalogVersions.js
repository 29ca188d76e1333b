import { getStatement } from '../database/statements.js';

const EMPTY_CATALOG = { catalogVersion: 0, regions: [], plans: [], priceBands: [] };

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

export function findCatalog(database, catalogVersion) {
  const json = findCatalogJson(database, catalogVersion);
  return json === null ? null : JSON.parse(json);
}

export function getCurrentCatalog(database) {
  return findCatalog(database, getCurrentCatalogVersion(database));
}

export function insertCatalogVersion(database, { catalog, publishedAt, publishedBy }) {
  getStatement(
    database,
    `INSERT INTO catalog_versions (catalogVersion, publishedAt, publishedBy, content)
     VALUES (?, ?, ?, ?)`,
  ).run(catalog.catalogVersion, publishedAt, publishedBy, JSON.stringify(catalog));
}

const SELECT_PUBLICATIONS = `
  SELECT catalogVersion, publishedAt, users.name AS publisherName,
    json_array_length(content, '$.plans') AS planCount,
    json_array_length(content, '$.regions') AS regionCount
  FROM catalog_versions LEFT JOIN users ON users.id = publishedBy`;

export function listPublications(database, { limit, offset }) {
  const sql = `${SELECT_PUBLICATIONS} ORDER BY catalogVersion DESC LIMIT ? OFFSET ?`;
  return getStatement(database, sql).all(limit, offset);
}

export function findPublication(database, catalogVersion) {
  const sql = `${SELECT_PUBLICATIONS} WHERE catalogVersion = ?`;
  return getStatement(database, sql).get(catalogVersion) ?? null;
}
