// Resends the signed sales that a restored server lacks and that have no operation left to replay,
// because it has expired or was made on another phone. Only the user's own sales qualify: the
// server attributes a signed sale to its sender.
import { selectRecords } from './records';
import { enqueueSignedSale } from './signedSales';

/** Call it before the full pull, which overwrites or deletes the rows of those sales. */
export async function markContractsUnconfirmed(store) {
  const sales = await selectRecords(
    store,
    'sale',
    `WHERE ownerId = ? AND contentHash IN (SELECT contentHash FROM sale_documents)
       AND contentHash NOT IN (SELECT payload ->> 'contentHash' FROM outbox WHERE kind = 'sign')`,
    [store.user.id],
  );
  await store.database.runStatement(
    `INSERT OR IGNORE INTO unconfirmed_contracts (contentHash, sale)
     SELECT value ->> 'contentHash', value FROM json_each(?)`,
    [JSON.stringify(sales)],
  );
}

/** Call it after a complete pull. It queues the marked contracts that no page delivered. */
export async function enqueueMissingContracts(store) {
  const { database } = store;
  const contracts = await database.selectAll(
    `SELECT sale, snapshot, signature
     FROM unconfirmed_contracts AS contract CROSS JOIN sale_documents USING (contentHash)
     WHERE NOT EXISTS (
       SELECT 1 FROM sales
       WHERE id = contract.sale ->> 'id' AND contentHash = contract.contentHash AND version > 0)`,
  );
  for (const { sale, ...document } of contracts) {
    const undecidedSale = { ...JSON.parse(sale), rejectReason: null, decidedAt: null };
    await enqueueSignedSale(store, { ...undecidedSale, ...document });
  }
  await database.runStatement('DELETE FROM unconfirmed_contracts');
}
