import { hasSignedSale } from './clients';
import { getFamily } from './dependents';
import { selectRecords } from './records';
import { selectSaleRows } from './saleLists';
import { buildSyncStateSql } from './sql';

const LATEST_ENTRY_COUNT = 3;

export function listClientHistory(store, { clientId, limit, offset }) {
  const clause = 'WHERE clientId = ? ORDER BY at DESC, rowid DESC LIMIT ? OFFSET ?';
  return selectRecords(store, 'historyEntry', clause, [clientId, limit, offset]);
}

/** Returns the client's latest contact if it has a follow-up, or else null. */
export async function findOpenFollowUp(store, clientId) {
  const clause = `WHERE id = (
    SELECT entryId FROM latest_contacts WHERE clientId = ? AND followUpAt IS NOT NULL)`;
  const [contact = null] = await selectRecords(store, 'historyEntry', clause, [clientId]);
  return contact;
}

export async function getClientDetail(store, clientId) {
  const { client, dependents } = await getFamily(store, clientId);
  const { syncState } = await store.database.selectOne(
    `SELECT ${buildSyncStateSql('?')} AS syncState`,
    [clientId],
  );
  return {
    client: { ...client, syncState },
    dependents,
    sales: await selectSaleRows(store, 'WHERE clientId = ? ORDER BY createdAt DESC', [clientId]),
    hasSignedSale: await hasSignedSale(store, clientId),
    openFollowUp: await findOpenFollowUp(store, clientId),
    latestEntries: await listClientHistory(store, {
      clientId,
      limit: LATEST_ENTRY_COUNT,
      offset: 0,
    }),
  };
}
