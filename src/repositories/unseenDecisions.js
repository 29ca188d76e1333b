import { subDays } from 'date-fns/subDays';

import { selectSaleRows } from './saleLists';
import { getCurrentTimeMs } from './time';
import { runTransaction } from './transaction';

// What was seen is not synced, so without a limit a new phone would list every past decision.
const RECENT_DECISION_DAYS = 14;

const IS_UNSEEN = `ownerId = ? AND decidedAt >= ? AND NOT EXISTS (
  SELECT 1 FROM seen_decisions AS seen WHERE seen.saleId = sale.id AND seen.decidedAt = sale.decidedAt)`;

function listUnseenParameters(store) {
  return [store.user.id, subDays(getCurrentTimeMs(store), RECENT_DECISION_DAYS).toISOString()];
}

/** Lists the user's recently approved or rejected sales that were not opened since, newest first. */
export function listUnseenDecisions(store) {
  const clause = `WHERE ${IS_UNSEEN} ORDER BY decidedAt DESC`;
  return selectSaleRows(store, clause, listUnseenParameters(store));
}

/** @param {string | null} [saleId] Without it, every unseen decision is marked. */
export function markDecisionsSeen(store, saleId = null) {
  const sql = `INSERT OR REPLACE INTO seen_decisions (saleId, decidedAt)
    SELECT id, decidedAt FROM visible_sales AS sale WHERE ${IS_UNSEEN} AND id = coalesce(?, id)`;
  return runTransaction(store, ({ database }) =>
    database.runStatement(sql, [...listUnseenParameters(store), saleId]),
  );
}
