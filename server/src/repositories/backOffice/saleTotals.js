import { getStatement } from '../../database/statements.js';

const TOTALS = `count(*) AS saleCount, coalesce(sum(beneficiaryCount), 0) AS beneficiaryCount,
  coalesce(sum(monthlyTotalCents), 0) AS monthlyTotalCents`;

const CLOSED_SALES = `sales INDEXED BY sales_closed
  WHERE status IN ('submitted', 'approved') AND signedAt >= :startAt AND signedAt < :endAt`;

export function sumClosedSales(database, period) {
  return getStatement(database, `SELECT ${TOTALS} FROM ${CLOSED_SALES}`).get(period);
}

export function listTotalsByOwner(database, period, range) {
  return getStatement(
    database,
    `SELECT totals.*, users.name FROM (
       SELECT ownerId, ${TOTALS} FROM ${CLOSED_SALES}
       GROUP BY ownerId ORDER BY monthlyTotalCents DESC, ownerId LIMIT :limit OFFSET :offset
     ) AS totals JOIN users ON users.id = ownerId ORDER BY monthlyTotalCents DESC, ownerId`,
  ).all({ ...period, ...range });
}

/** With `max`, SQLite takes `planName` from the latest sale, so a renamed plan has its new name. */
export function listTotalsByPlan(database, period, range) {
  return getStatement(
    database,
    `SELECT planId, planName AS name, max(signedAt) AS lastSignedAt, ${TOTALS} FROM ${CLOSED_SALES}
     GROUP BY planId ORDER BY monthlyTotalCents DESC, planId LIMIT :limit OFFSET :offset`,
  ).all({ ...period, ...range });
}
