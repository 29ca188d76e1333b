// No response, a conflict included, carries a record outside the caller's scope.
import assert from 'node:assert/strict';

/** Its parameter is a user's id. */
export const VISIBLE_CLIENT_IDS = `
  SELECT clients.id FROM users AS viewer, clients JOIN users AS owner ON owner.id = clients.ownerId
  WHERE viewer.id = ?
    AND (owner.id = viewer.id OR (viewer.role = 'supervisor' AND owner.teamId = viewer.teamId))`;

/** Finds records at any depth, so that it does not depend on the response's layout. */
function findRecords(value) {
  if (typeof value !== 'object' || value === null) return [];
  return 'id' in value && 'version' in value ? [value] : Object.values(value).flatMap(findRecords);
}

function listReturnedRecords(server, { url, response }) {
  if (!response.data.signature) return findRecords(response.data);
  return server.selectAll('SELECT id, clientId FROM sales WHERE id = ?', url.split('/')[2]);
}

export function checkIsolation({ server }, exchange) {
  const { phone, url } = exchange;
  const records = listReturnedRecords(server, exchange);
  if (records.length === 0) return;
  const visibleIds = server.selectAll(VISIBLE_CLIENT_IDS, phone.userId).map(({ id }) => id);
  for (const { id, clientId = id, reviewFlags } of records) {
    assert.ok(
      visibleIds.includes(clientId),
      `isolation: ${url} sent ${phone.name} record ${id}, which is outside their scope`,
    );
    assert.ok(
      phone.name === 'supervisor' || reviewFlags === undefined,
      `isolation: ${url} sent reviewFlags to ${phone.name}`,
    );
  }
}
