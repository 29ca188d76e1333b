import { getStatement } from '../../database/statements.js';
import { buildClientSearch, joinConditions } from './conditions.js';

const MAX_PREFETCHED_MATCH_COUNT = 2000;

const LIST_COLUMNS = `sales.id, sales.status, sales.proposalNo, sales.planName, sales.listedAt,
  sales.beneficiaryCount, sales.monthlyTotalCents, sales.reviewFlags,
  clients.name AS clientName, users.name AS ownerName`;

/**
 * Returns the `search` filter for `terms`. Few matches are fetched first and then sorted. Many are
 * tested while the list is read in time order, where they fill a page after a short scan.
 */
export function prepareSaleSearch(database, terms) {
  if (terms.length === 0) return null;
  const clientSearch = buildClientSearch(terms);
  const isNumber = terms.length === 1 && /^\d+$/.test(terms[0]);
  const numberCondition = isNumber ? "instr(replace(sales.proposalNo, '-', ''), :term0)" : 'FALSE';
  const rowIds = database
    .prepare(
      `SELECT sales.rowid FROM clients INDEXED BY clients_by_name
       CROSS JOIN sales ON sales.clientId = clients.id
       WHERE clients.deleted = 0 AND ${clientSearch.condition}
       UNION ALL SELECT sales.rowid FROM sales WHERE ${numberCondition}
       LIMIT ${MAX_PREFETCHED_MATCH_COUNT + 1}`,
    )
    .pluck()
    .all(clientSearch.parameters);
  if (rowIds.length > MAX_PREFETCHED_MATCH_COUNT) {
    return { ...clientSearch, condition: `(${clientSearch.condition} OR ${numberCondition})` };
  }
  return {
    isPrefetched: true,
    condition: 'sales.rowid IN (SELECT value FROM json_each(:rowIds))',
    parameters: { rowIds: JSON.stringify(rowIds) },
  };
}

/** Names the most selective index, which SQLite cannot tell without table statistics. */
function chooseIndex({ search, clientId, ownerId, status }) {
  if (search?.isPrefetched) return 'NOT INDEXED';
  if (clientId) return 'INDEXED BY sales_by_client';
  if (ownerId) return 'INDEXED BY sales_by_owner_and_time';
  return status ? 'INDEXED BY sales_by_status_and_time' : 'INDEXED BY sales_by_time';
}

function buildFilteredSource(filters, extraJoin = '') {
  const conditions = joinConditions([
    'clients.deleted = 0',
    filters.clientId && 'sales.clientId = :clientId',
    filters.ownerId && 'sales.ownerId = :ownerId',
    filters.status && 'sales.status = :status',
    filters.startAt && 'sales.listedAt >= :startAt',
    filters.endAt && 'sales.listedAt < :endAt',
    filters.search?.condition,
  ]);
  return `sales ${chooseIndex(filters)}
    CROSS JOIN clients ON clients.id = sales.clientId
    CROSS JOIN users ON users.id = sales.ownerId ${extraJoin}
    WHERE ${conditions}`;
}

export function listSales(database, filters, { limit, offset }) {
  const direction = filters.isOldestFirst ? 'ASC' : 'DESC';
  return database
    .prepare(
      `SELECT ${LIST_COLUMNS} FROM ${buildFilteredSource(filters)}
       ORDER BY sales.listedAt ${direction}, sales.rowid ${direction} LIMIT :limit OFFSET :offset`,
    )
    .all({ ...filters, ...filters.search?.parameters, limit, offset })
    .map((row) => ({ ...row, reviewFlags: JSON.parse(row.reviewFlags) }));
}

/** Lists signed sales with their snapshots, oldest first, after the previous batch's `lastSale`. */
export function listSignedSales(database, filters, { limit, lastSale }) {
  const batchFilters = { ...filters, startAt: lastSale?.listedAt ?? filters.startAt };
  const documentJoin = 'CROSS JOIN sale_documents ON sale_documents.saleId = sales.id';
  return database
    .prepare(
      `SELECT sales.rowid AS rowId, sales.listedAt, sales.proposalNo, sales.status, sales.signedAt,
         sales.repName, sales.contentHash, sale_documents.snapshot
       FROM ${buildFilteredSource(batchFilters, documentJoin)}
       ${lastSale ? 'AND (sales.listedAt > :startAt OR sales.rowid > :lastRowId)' : ''}
       ORDER BY sales.listedAt, sales.rowid LIMIT :limit`,
    )
    .all({ ...batchFilters, ...filters.search?.parameters, lastRowId: lastSale?.rowId, limit });
}

export function countSubmittedSales(database) {
  const sql = "SELECT count(*) FROM sales WHERE status = 'submitted'";
  return getStatement(database, sql).pluck().get();
}

/** @param {string} prefix Lower-case hexadecimal digits, all of which sort before `g`. */
export function listSaleIdsByHashPrefix(database, prefix) {
  const sql = "SELECT id FROM sales WHERE contentHash >= :prefix AND contentHash < :prefix || 'g'";
  return getStatement(database, sql).pluck().all({ prefix });
}
