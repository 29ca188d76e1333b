import {
  buildContentHashInput,
  normalizeClient,
  pickFields,
  SALE_FIELDS,
  summarizeSnapshot,
  validateSigning,
  validateSnapshot,
} from '@soleira/domain';

import { AppError } from '@services/errors';

import { recordStatusChange } from './historyEntries';
import { assertUnsigned, assertValid, createRecord } from './localWrites';
import { deleteOperations, enqueueOperation, listRecordOperations } from './outbox';
import { findRecord, selectRecords, upsertRecords } from './records';
import { findSaleDocument, saveSaleDocument } from './saleDocuments';
import { revertToServerCopy, saveServerCopies } from './serverCopies';
import { retryRecord } from './syncResolution';
import { getCurrentInstant } from './time';
import { runTransaction } from './transaction';

const SIGNING_FIELDS = [
  'clientId',
  ...SALE_FIELDS,
  'createdAt',
  'signature',
  'signedAt',
  'repName',
  'contentHash',
];

// These answers (null is a conflict) prove that the server does not have the contract. After any
// other refusal it may have accepted an earlier attempt, and a new sale would be a duplicate.
export const RESUBMITTABLE_ERRORS = [null, 'out_of_scope', 'client_not_found'];

/**
 * Queues the operation that carries the whole sale, even if the client has left this phone. A sale
 * that already has a `proposalNo` is sent as a replay, which keeps that number.
 */
export async function enqueueSignedSale(store, contract) {
  const sale = { ...contract, status: 'signed' };
  const { id, clientId, proposalNo } = sale;
  const record = await findRecord(store, 'sale', id);
  const isSynced = (await listRecordOperations(store, id)).length === 0;
  if (record && isSynced) await saveServerCopies(store, [{ entity: 'sale', record }]);

  await deleteOperations(store, id);
  await enqueueOperation(store, {
    entity: 'sale',
    entityId: id,
    clientId,
    kind: 'sign',
    baseVersion: (record ?? sale).version,
    payload: pickFields(sale, SIGNING_FIELDS),
    isReplay: proposalNo ? 1 : 0,
    proposalNo,
  });

  if (!record && !(await findRecord(store, 'client', clientId))) return;
  const version = record?.version ?? 0;
  const updatedAt = getCurrentInstant(store);
  await upsertRecords(store, 'sale', [
    { ...sale, ownerId: store.user.id, snapshot: null, updatedAt, version },
  ]);
  await saveSaleDocument(store, sale);
}

async function saveSignedSale(store, sale) {
  await enqueueSignedSale(store, sale);
  const client = await findRecord(store, 'client', sale.clientId);
  if (client && !client.deleted) await recordStatusChange(store, { ...sale, status: 'signed' });
}

/** A second signature by this user on the same contract could only become a duplicate sale. */
async function assertFirstSignature(store, sale) {
  assertUnsigned(sale.id, await listRecordOperations(store, sale.id));
  const record = await findRecord(store, 'sale', sale.id);
  if (record?.ownerId !== store.user.id) return;
  const document = await findSaleDocument(store, record.contentHash);
  if (document?.snapshot === sale.snapshot) {
    throw new AppError('sale_read_only', `sale ${sale.id} is already ${record.status}`);
  }
}

/**
 * Signs the proposal that was on screen. A pull that changes, cancels or removes the sale while the
 * holder is signing does not discard the signature: the server decides what becomes of it.
 *
 * @param {object} input.sale The sale as it was when the signature pad opened.
 * @param {string} input.signature A PNG in base64.
 */
export async function signSale(store, { sale, signature }) {
  if (sale.status !== 'proposal') {
    throw new AppError('sale_read_only', `status must be proposal, received ${sale.status}`);
  }
  const snapshot = JSON.parse(sale.snapshot);
  const signedAt = getCurrentInstant(store);
  const hashInput = buildContentHashInput({ snapshot: sale.snapshot, signature, signedAt });
  const contentHash = await store.services.crypto.hashSha256(hashInput);
  const signing = { signature, signedAt, contentHash, repName: store.user.name };
  assertValid({ ...validateSnapshot(snapshot), ...validateSigning(signing) });

  await runTransaction(store, async (store) => {
    await assertFirstSignature(store, sale);
    await saveSignedSale(store, { ...sale, ...summarizeSnapshot(snapshot), ...signing });
  });
}

/**
 * A restored server may lack the client, or the reassignment that gave it to this user. For a sale
 * that the server already had, `out_of_scope` stands for a conflict that the user may not see.
 */
function isClientUnavailable({ lastError, isReplay, baseVersion }) {
  if (lastError === 'out_of_scope') return isReplay === 1 || baseVersion === 0;
  return lastError === 'client_not_found';
}

/** Returns the id of another client for the contract's holder, creating one if there is none. */
async function findOrCreateHolder(store, { clientId, payload }) {
  const holder = normalizeClient(JSON.parse(payload.snapshot).holder);
  const [client] = await selectRecords(
    store,
    'client',
    'WHERE taxId = ? AND id <> ? AND +deleted = 0 AND id NOT IN (SELECT id FROM unconfirmed_records)',
    [holder.taxId, clientId],
  );
  return (client ?? (await createRecord(store, 'client', holder))).id;
}

/**
 * Submits, as a new sale, a signed contract whose sale was cancelled or signed elsewhere, or whose
 * client the server lost in a restore.
 *
 * @returns {Promise<string>} The id of the sale that now carries the contract.
 */
export function resubmitSignedSale(store, saleId) {
  return runTransaction(store, async (store) => {
    const [operation] = await listRecordOperations(store, saleId);
    if (operation?.kind !== 'sign' || !['conflict', 'refused'].includes(operation.state)) {
      throw new AppError('sync_in_progress', `sale ${saleId} has no refused signing operation`);
    }
    if (!RESUBMITTABLE_ERRORS.includes(operation.lastError)) {
      await retryRecord(store, saleId);
      return saleId;
    }
    await store.database.runStatement('DELETE FROM outbox WHERE id = ?', [operation.id]);
    await revertToServerCopy(store, operation);
    const sale = {
      ...operation.payload,
      id: store.services.crypto.createUuid(),
      previousSaleId: saleId,
      proposalNo: operation.proposalNo,
      version: 0,
    };
    if (isClientUnavailable(operation)) sale.clientId = await findOrCreateHolder(store, operation);
    await saveSignedSale(store, sale);
    return sale.id;
  });
}
