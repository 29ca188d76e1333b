// PDFs are stored under `documents/<userId>/<clientId>/`. Paths are relative, because the absolute
// document directory changes when iOS updates the app.

/** Replaces the client id for a quick quote's PDF, which has no client. */
export const QUICK_QUOTE_DIRECTORY_NAME = 'quick-quote';

export function getUserDirectory(userId) {
  return `documents/${userId}`;
}

export function getClientDirectory({ user }, clientId) {
  return `${getUserDirectory(user.id)}/${clientId}`;
}

/** Deletes the PDFs of the clients that were deleted or have left the user's scope. */
export async function deleteOrphanedFiles(store) {
  const { files } = store.services;
  const names = await files.listDirectory(getUserDirectory(store.user.id));
  const clientIds = names.filter((name) => name !== QUICK_QUOTE_DIRECTORY_NAME);
  const rows = await store.database.selectAll(
    `SELECT value AS clientId FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM clients WHERE clients.id = value AND deleted = 0)`,
    [JSON.stringify(clientIds)],
  );
  for (const { clientId } of rows) await files.deleteDirectory(getClientDirectory(store, clientId));
}
