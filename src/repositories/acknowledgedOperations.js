const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const COLUMNS = [
  'sequence',
  'id',
  'entity',
  'entityId',
  'clientId',
  'kind',
  'baseVersion',
  'createdAt',
  'payload',
];

/** @param {{ sequence: number, proposalNo?: string }[]} acknowledgements */
export async function archiveOperations(store, acknowledgements) {
  const json = JSON.stringify(acknowledgements);
  await store.database.runStatement(
    `INSERT INTO acknowledged_operations (${COLUMNS}, proposalNo)
     SELECT ${COLUMNS.map((column) => `outbox.${column}`)}, value ->> 'proposalNo'
     FROM json_each(?) CROSS JOIN outbox WHERE outbox.sequence = value ->> 'sequence'`,
    [json],
  );
  await store.database.runStatement(
    "DELETE FROM outbox WHERE sequence IN (SELECT value ->> 'sequence' FROM json_each(?))",
    [json],
  );
}

/** Retention follows the server's clock, so that a wrong date on the phone cannot shorten it. */
export async function deleteExpiredOperations({ database }, serverTimeMs) {
  await database.runStatement(
    'UPDATE acknowledged_operations SET expiresAt = ? WHERE expiresAt IS NULL',
    [serverTimeMs + RETENTION_MS],
  );
  await database.runStatement('DELETE FROM acknowledged_operations WHERE expiresAt < ?', [
    serverTimeMs,
  ]);
}

/** Returns every acknowledged operation to its position, and marks the whole outbox as a replay. */
export function requeueAcknowledgedOperations({ database }) {
  return database.runScript(`
    -- A signed sale whose acknowledgement was lost keeps the number that a pull has delivered.
    UPDATE outbox SET proposalNo = record ->> 'proposalNo' FROM server_copies
    WHERE server_copies.id = entityId AND record ->> 'contentHash' = payload ->> 'contentHash';

    INSERT INTO outbox (${COLUMNS}, proposalNo) SELECT ${COLUMNS}, proposalNo FROM acknowledged_operations;
    DELETE FROM acknowledged_operations;
    DELETE FROM outbox
    WHERE kind <> 'sign' AND entityId IN (SELECT entityId FROM outbox WHERE kind = 'sign');
    UPDATE outbox SET isReplay = 1, state = 'pending', attempts = 0, nextAttemptAt = 0, lastError = NULL;
  `);
}
