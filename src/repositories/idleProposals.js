import { differenceInDays } from 'date-fns/differenceInDays';
import { subDays } from 'date-fns/subDays';

import { selectSaleRows } from './saleLists';
import { JSON_LIST } from './sql';
import { getCurrentTimeMs } from './time';

const MAX_IDLE_DAYS = 7;

/** A proposal is idle from its last change or its client's latest contact, whichever is later. */
const IDLE_PROPOSALS = `
  SELECT id, clientId, max(updatedAt, coalesce(contact.at, '')) AS idleSince
  FROM visible_sales LEFT JOIN latest_contacts AS contact USING (clientId)
  WHERE status = 'proposal' AND updatedAt < ? AND coalesce(contact.at, '') < ?`;

function listIdleParameters(store) {
  const cutoff = subDays(getCurrentTimeMs(store), MAX_IDLE_DAYS).toISOString();
  return [cutoff, cutoff];
}

export async function countIdleProposals(store) {
  const sql = `SELECT count(*) AS rowCount FROM (${IDLE_PROPOSALS})`;
  return (await store.database.selectOne(sql, listIdleParameters(store))).rowCount;
}

/** Returns a page of SaleCard rows with `idleDays` and `clientOwnerId`, longest idle first. */
export async function listIdleProposals(store, { limit, offset }) {
  const proposals = await store.database.selectAll(
    `SELECT id, idleSince, (SELECT ownerId FROM clients WHERE id = clientId) AS clientOwnerId
     FROM (${IDLE_PROPOSALS} ORDER BY idleSince, id LIMIT ? OFFSET ?) ORDER BY idleSince, id`,
    [...listIdleParameters(store), limit, offset],
  );
  const sales = await selectSaleRows(store, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(proposals.map(({ id }) => id)),
  ]);
  const salesById = new Map(sales.map((sale) => [sale.id, sale]));
  return proposals
    .filter(({ id }) => salesById.has(id))
    .map(({ id, idleSince, clientOwnerId }) => ({
      ...salesById.get(id),
      clientOwnerId,
      idleDays: differenceInDays(getCurrentTimeMs(store), idleSince),
    }));
}
