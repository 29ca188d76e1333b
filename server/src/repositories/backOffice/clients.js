import { getStatement } from '../../database/statements.js';
import { buildClientSearch, joinConditions } from './conditions.js';

const LIST_COLUMNS = `clients.id, clients.name, taxId, phone, city, state, clients.createdAt,
  users.name AS ownerName, users.active AS isOwnerActive,
  (SELECT count(*) FROM dependents WHERE clientId = clients.id AND deleted = 0) AS dependentCount,
  (SELECT status FROM sales INDEXED BY sales_by_client WHERE clientId = clients.id
   ORDER BY listedAt DESC LIMIT 1) AS latestSaleStatus`;

export function listClients(database, { terms, ownerId }, { limit, offset }) {
  const search = buildClientSearch(terms);
  const conditions = joinConditions([
    'deleted = 0',
    ownerId && 'ownerId = :ownerId',
    search.condition,
  ]);
  const order = 'ORDER BY clients.sortName, clients.searchText, clients.rowid';
  // The subquery selects the page, so that the joins run only for the rows that are shown.
  return database
    .prepare(
      `SELECT ${LIST_COLUMNS} FROM clients CROSS JOIN users ON users.id = clients.ownerId
       WHERE clients.rowid IN (
         SELECT rowid FROM clients WHERE ${conditions} ${order} LIMIT :limit OFFSET :offset)
       ${order}`,
    )
    .all({ ...search.parameters, ownerId, limit, offset });
}

export function listClientsByTaxId(database, taxId, limit) {
  return getStatement(
    database,
    `SELECT ${LIST_COLUMNS} FROM clients CROSS JOIN users ON users.id = clients.ownerId
     WHERE taxId = ? AND deleted = 0 ORDER BY clients.rowid LIMIT ?`,
  ).all(taxId, limit);
}

export function listDuplicateTaxIds(database, { limit, offset }) {
  return getStatement(
    database,
    `SELECT taxId, count(*) AS clientCount FROM clients WHERE deleted = 0
     GROUP BY taxId HAVING clientCount > 1 ORDER BY taxId LIMIT ? OFFSET ?`,
  ).all(limit, offset);
}

export function listDependents(database, clientId) {
  return getStatement(
    database,
    `SELECT id, name, birthDate, relationship, taxId FROM dependents
     WHERE clientId = ? AND deleted = 0 ORDER BY birthDate`,
  ).all(clientId);
}

export function countOwnedClients(database, ownerId) {
  const sql = 'SELECT count(*) FROM clients WHERE ownerId = ? AND deleted = 0';
  return getStatement(database, sql).pluck().get(ownerId);
}

export function listOwnedClients(database, ownerId, limit) {
  const sql = 'SELECT id, ownerId, version FROM clients WHERE ownerId = ? AND deleted = 0 LIMIT ?';
  return getStatement(database, sql).all(ownerId, limit);
}
