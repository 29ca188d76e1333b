import {
  buildContentHashInput,
  pickFields,
  SALE_FIELDS,
  summarizeSnapshot,
  validateSigning,
  validateSnapshot,
} from '@soleira/domain';

import { AppError } from '@services/errors';

import { recordStatusChange } from './historyEntries';
import { assertValid } from './localWrites';
import { deleteOperations, enqueueOperation, listRecordOperations } from './outbox';
import { findRecord, upsertRecords } from './records';
import { saveSaleDocument } from './saleDocuments';
import { revertToServerCopy, saveServerCopies } from './serverCopies';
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

/** The operation carries the whole sale, so it is queued even if the client has left this phone. */
async function saveSignedSale(store, sale) {
  const { id, clientId } = sale;
  await deleteOperations(store, id);
  const payload = pickFields(sale, SIGNING_FIELDS);
  await enqueueOperation(store, {
    entity: 'sale',
    entityId: id,
    clientId,
    kind: 'sign',
    baseVersion: sale.version,
    payload,
  });

  const client = await findRecord(store, 'client', clientId);
  if (!client) return;
  const updatedAt = getCurrentInstant(store);
  await upsertRecords(store, 'sale', [
    { ...sale, ownerId: store.user.id, snapshot: null, updatedAt },
  ]);
  await saveSaleDocument(store, sale);
  if (!client.deleted) await recordStatusChange(store, sale);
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
    const [queuedOperation] = await listRecordOperations(store, sale.id);
    if (queuedOperation?.kind === 'sign') {
      throw new AppError('sale_read_only', `sale ${sale.id} is already signed`);
    }
    const record = await findRecord(store, 'sale', sale.id);
    if (record && !queuedOperation) await saveServerCopies(store, [{ entity: 'sale', record }]);
    const version = record?.version ?? 0;
    await saveSignedSale(store, {
      ...sale,
      ...summarizeSnapshot(snapshot),
      ...signing,
      status: 'signed',
      version,
    });
  });
}

/**
 * Submits, as a new sale, a signed contract whose sale was cancelled or signed elsewhere.
 *
 * @returns {Promise<string>} The id of the new sale.
 */
export function resubmitSignedSale(store, saleId) {
  return runTransaction(store, async (store) => {
    const [operation] = await listRecordOperations(store, saleId);
    if (operation?.kind !== 'sign' || !['conflict', 'refused'].includes(operation.state)) {
      throw new AppError('sync_in_progress', `sale ${saleId} has no refused signing operation`);
    }
    await revertToServerCopy(store, operation);
    const id = store.services.crypto.createUuid();
    await saveSignedSale(store, { ...operation.payload, id, previousSaleId: saleId, version: 0 });
    return id;
  });
}
