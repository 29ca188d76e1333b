/** Lists the signed contracts that the server has not accepted, oldest first. */
export function listUnsyncedContracts({ database }) {
  return database.selectAll(
    `SELECT entityId AS saleId,
       payload ->> '$.snapshot' ->> '$.holder.name' AS holderName,
       payload ->> '$.signedAt' AS signedAt
     FROM outbox WHERE kind = 'sign' ORDER BY sequence`,
  );
}
