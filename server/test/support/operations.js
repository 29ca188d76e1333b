import { randomUUID } from 'node:crypto';
import {
  buildClient,
  buildSale,
  buildSaleSnapshot,
  buildSigning,
} from '../../../domain/test/builders.js';
import { getCurrentCatalog } from '../../src/repositories/catalogVersions.js';
import { findRecord } from '../../src/repositories/records.js';
import { pushOperations } from '../../src/services/sync/push.js';

export function buildCreateOperation(entity, { id, ...payload }) {
  return { id: randomUUID(), entity, entityId: id, op: 'upsert', baseVersion: 0, payload };
}

export function buildUpdateOperation(entity, record, payload) {
  return {
    ...buildCreateOperation(entity, { id: record.id }),
    baseVersion: record.version,
    payload,
  };
}

export function buildDeleteOperation(entity, record) {
  return { ...buildUpdateOperation(entity, record, {}), op: 'delete' };
}

export function buildSigningOperation({
  client,
  dependents,
  catalog,
  sale = buildSale({ clientId: client.id }),
  snapshot = buildSaleSnapshot({ client, dependents, catalog, sale }),
  signedAt,
}) {
  const snapshotJson = JSON.stringify(snapshot);
  return buildCreateOperation('sale', {
    ...sale,
    ...buildSigning({ snapshot: snapshotJson, signedAt }),
    monthlyTotalCents: snapshot.monthlyTotalCents,
    status: 'signed',
    snapshot: snapshotJson,
  });
}

/** Applies `operation` without HTTP, to arrange a test, and returns the stored record. */
export function applyOperation(context, user, operation) {
  const [result] = pushOperations(context, user, [operation]);
  if (result.status !== 'ok')
    throw new Error(`expected status ok, received ${JSON.stringify(result)}`);
  return findRecord(context.database, operation.entity, operation.entityId);
}

export function insertRecord(context, user, entity, record) {
  return applyOperation(context, user, buildCreateOperation(entity, record));
}

export function insertClient(context, user, overrides) {
  return insertRecord(context, user, 'client', buildClient(overrides));
}

export function insertSubmittedSale(
  context,
  user,
  { client = insertClient(context, user), ...options } = {},
) {
  const catalog = getCurrentCatalog(context.database);
  return applyOperation(context, user, buildSigningOperation({ client, catalog, ...options }));
}

export function updateRecord(context, user, entity, record, payload) {
  return applyOperation(context, user, buildUpdateOperation(entity, record, payload));
}

export function reassignClient(context, user, client, newOwner) {
  return updateRecord(context, user, 'client', client, { ownerId: newOwner.id });
}
