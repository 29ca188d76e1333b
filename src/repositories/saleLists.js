import { splitSearchTerms, toLocalDate } from '@soleira/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { buildSyncStateSql } from './sql';

/** A sale is dated by its signature, or by its creation until then. The indexes repeat this text. */
const LISTED_AT = 'coalesce(signedAt, createdAt)';

const AWAITS_DECISION = "status = 'submitted' AND ownerId <> ?";

/** Selects rows for SaleCard. `clause` is the SQL that follows the view, whose alias is `sale`. */
export function selectSaleRows({ database }, clause, parameters) {
  return database.selectAll(
    `SELECT id, ownerId, status, planName, monthlyTotalCents, beneficiaryCount, rejectReason,
       decidedAt, ${LISTED_AT} AS listedAt, ${buildSyncStateSql('sale.id')} AS syncState,
       (SELECT name FROM clients WHERE id = sale.clientId) AS clientName
     FROM visible_sales AS sale ${clause}`,
    parameters,
  );
}

function buildSearchCondition(search) {
  const terms = splitSearchTerms(search);
  if (terms.length === 0) return null;
  const matchesClient = terms.map(() => 'instr(searchText, ?)').join(' AND ');
  const clientCondition = `+clientId IN (SELECT id FROM clients WHERE ${matchesClient})`;
  const digits = terms.join('');
  if (/\D/.test(digits)) return { sql: clientCondition, parameters: terms };
  return {
    sql: `(instr(replace(proposalNo, '-', ''), ?) OR ${clientCondition})`,
    parameters: [digits, ...terms],
  };
}

function buildDateCondition({ firstDate, lastDate }) {
  const bounds = [startOfDay(toLocalDate(firstDate)), endOfDay(toLocalDate(lastDate))];
  return {
    sql: `${LISTED_AT} BETWEEN ? AND ?`,
    parameters: bounds.map((bound) => bound.toISOString()),
  };
}

/**
 * Returns a page of sales, newest first.
 *
 * @param {{ firstDate: string, lastDate: string }} [query.dateRange] Local dates, both included.
 */
export function listSales(store, { search = '', status, ownerId, dateRange, limit, offset }) {
  const conditions = [
    status && { sql: 'status = ?', parameters: [status] },
    // The unary plus keeps the planner on an index that is ordered by date.
    ownerId && { sql: '+ownerId = ?', parameters: [ownerId] },
    dateRange && buildDateCondition(dateRange),
    buildSearchCondition(search),
  ].filter(Boolean);
  const filter = conditions.map(({ sql }) => sql).join(' AND ') || 'true';
  return selectSaleRows(store, `WHERE ${filter} ORDER BY ${LISTED_AT} DESC LIMIT ? OFFSET ?`, [
    ...conditions.flatMap(({ parameters }) => parameters),
    limit,
    offset,
  ]);
}

/** Returns a page of the other team members' submitted sales, oldest first. */
export function listSalesAwaitingDecision(store, { limit, offset }) {
  const clause = `WHERE ${AWAITS_DECISION} ORDER BY ${LISTED_AT} LIMIT ? OFFSET ?`;
  return selectSaleRows(store, clause, [store.user.id, limit, offset]);
}

/** @returns {Promise<{ saleCount: number, oldestSignedAt: string | null }>} */
export function summarizeDecisionQueue({ database, user }) {
  return database.selectOne(
    `SELECT count(*) AS saleCount, min(${LISTED_AT}) AS oldestSignedAt
     FROM visible_sales WHERE ${AWAITS_DECISION}`,
    [user.id],
  );
}
