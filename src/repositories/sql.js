/** The right side of `IN` for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** An expression for a record's `syncState`: pending, failed, conflict or synced. */
export function buildSyncStateSql(idColumn) {
  return `coalesce((
    SELECT iif(outbox.state = 'refused', 'failed', outbox.state) FROM outbox
    WHERE outbox.entityId = ${idColumn} ORDER BY outbox.sequence LIMIT 1), 'synced')`;
}
