import { runTransaction } from './transaction';

/** @returns {Promise<{ snapshot: string, signature: string } | null>} */
export function findSaleDocument({ database }, contentHash) {
  const sql = 'SELECT snapshot, signature FROM sale_documents WHERE contentHash = ?';
  return database.selectOne(sql, [contentHash]);
}

export function saveSaleDocument(store, { contentHash, snapshot, signature }) {
  const sql =
    'INSERT OR IGNORE INTO sale_documents (contentHash, snapshot, signature) VALUES (?, ?, ?)';
  return runTransaction(store, ({ database }) =>
    database.runStatement(sql, [contentHash, snapshot, signature]),
  );
}

/** Lists, newest first, the sales signed since `signedSince` whose document is not on the phone. */
export async function listSaleIdsWithoutDocument({ database }, signedSince) {
  const rows = await database.selectAll(
    `SELECT id FROM sales
     WHERE signedAt >= ? AND NOT EXISTS (SELECT 1 FROM sale_documents WHERE contentHash = sales.contentHash)
     ORDER BY signedAt DESC`,
    [signedSince],
  );
  return rows.map((row) => row.id);
}
