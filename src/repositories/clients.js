import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { normalizeClient, validateClient } from '@soleira/domain';

import { AppError } from '@services/errors';

import { getFormChanges } from './formEdits';
import { assertValid, createRecord, deleteRecord, updateRecord } from './localWrites';
import { getRecord, selectRecords } from './records';
import { getToday } from './time';
import { runTransaction } from './transaction';

export async function findClientByTaxId(store, taxId) {
  const [client = null] = await selectRecords(store, 'client', 'WHERE taxId = ? AND +deleted = 0', [
    taxId,
  ]);
  return client;
}

/** Returns the user's most recently registered client, or null. */
export async function findPreviousClient(store) {
  const clause = `WHERE id = (
    SELECT id FROM (SELECT id, max(createdAt) FROM clients WHERE ownerId = ? AND +deleted = 0))`;
  const [client = null] = await selectRecords(store, 'client', clause, [store.user.id]);
  return client;
}

async function assertUnusedTaxId(store, taxId) {
  const client = await findClientByTaxId(store, taxId);
  if (client) {
    const fieldErrors = { taxId: 'duplicate_tax_id' };
    throw new AppError('duplicate_tax_id', `taxId belongs to client ${client.id}`, { fieldErrors });
  }
}

function assertValidClient(store, values) {
  assertValid(validateClient(values, { today: getToday(store), isValidCpf }));
}

export function createClient(store, formValues) {
  return runTransaction(store, async (store) => {
    const values = normalizeClient(formValues);
    assertValidClient(store, values);
    await assertUnusedTaxId(store, values.taxId);
    return createRecord(store, 'client', values);
  });
}

export function updateClient(store, { clientId, initialValues, values }) {
  return runTransaction(store, async (store) => {
    const client = await getRecord(store, 'client', clientId);
    const changes = getFormChanges(client, normalizeClient(initialValues), normalizeClient(values));
    assertValidClient(store, { ...client, ...changes });
    if (changes.taxId) await assertUnusedTaxId(store, changes.taxId);
    return updateRecord(store, 'client', clientId, changes);
  });
}

export async function hasSignedSale({ database }, clientId) {
  const sql = `SELECT 1 FROM sales WHERE clientId = ? AND signedAt IS NOT NULL
    UNION ALL SELECT 1 FROM outbox WHERE clientId = ? AND kind = 'sign'`;
  return (await database.selectOne(sql, [clientId, clientId])) !== null;
}

export function deleteClient(store, clientId) {
  return runTransaction(store, async (store) => {
    if (await hasSignedSale(store, clientId)) {
      throw new AppError('client_has_signed_sale', `client ${clientId} has a signed sale`);
    }
    await deleteRecord(store, 'client', clientId);
  });
}

export function reassignClients(store, { clientIds, ownerId }) {
  return runTransaction(store, async (store) => {
    for (const clientId of clientIds) await updateRecord(store, 'client', clientId, { ownerId });
  });
}
