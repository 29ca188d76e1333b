import { isSaleEditable, repriceSnapshot } from '@soleira/domain';

import { AppError } from '@services/errors';

import { getCatalog } from './catalog';
import { getFamily } from './dependents';
import { evaluateProposal } from './proposals';
import { findRecord, getRecord } from './records';
import { findSaleDocument } from './saleDocuments';
import { findReplacementSale } from './sales';
import { getSaleTimeline } from './saleTimeline';
import { buildSyncStateSql } from './sql';

const CLOSED_PROPOSAL = { state: 'closed', isOutdated: false };

async function getSyncState({ database }, saleId) {
  const row = await database.selectOne(`SELECT ${buildSyncStateSql('?')} AS syncState`, [saleId]);
  return row.syncState;
}

/** Returns what a supervisor needs to decide a submitted sale, or null for any other user or sale. */
async function findReview(store, { sale, snapshot }) {
  const { user } = store;
  if (user.role !== 'supervisor' || sale.status !== 'submitted') return null;
  // A sale that this phone has just sent gets its flags from the next pull.
  const flags = sale.reviewFlags ?? [];
  return {
    flags,
    isOwnSale: sale.ownerId === user.id,
    isApprovable: !flags.includes('price_mismatch'),
    currentTotalCents: snapshot && repriceSnapshot(snapshot, await getCatalog(store)),
  };
}

/** `snapshot` is null for a draft, a cancelled sale, and a contract that is not on the phone. */
export async function getSaleDetail(store, { saleId, language }) {
  const sale = await getRecord(store, 'sale', saleId);
  // Reads that are queued together wait once, not once each, behind a running sync.
  const [family, document, proposal, timeline, syncState, previousSale, replacementSale] =
    await Promise.all([
      getFamily(store, sale.clientId),
      findSaleDocument(store, sale.contentHash),
      isSaleEditable(sale.status) ? evaluateProposal(store, { sale, language }) : CLOSED_PROPOSAL,
      getSaleTimeline(store, sale),
      getSyncState(store, saleId),
      findRecord(store, 'sale', sale.previousSaleId),
      findReplacementSale(store, sale),
    ]);
  const { client, beneficiaries } = family;
  const snapshot = JSON.parse((document ?? sale).snapshot);
  const isOwner = [sale.ownerId, client.ownerId].includes(store.user.id);
  return {
    ...timeline,
    sale,
    client,
    snapshot,
    syncState,
    previousSale,
    replacementSale,
    signature: document?.signature ?? null,
    currentBeneficiaries: beneficiaries.filter(({ id }) => sale.beneficiaryIds.includes(id)),
    review: await findReview(store, { sale, snapshot }),
    isContractMissing: sale.contentHash !== null && document === null,
    isOpen: proposal.state !== 'closed',
    isOutdated: proposal.isOutdated,
    isReplaceable: sale.status === 'rejected' && replacementSale === null && isOwner,
  };
}

/**
 * Follows a contract signed on this phone to the server. It reads the signing operation, because a
 * pull can remove the sale's row or replace it with the server's.
 *
 * @returns {Promise<{ deliveryState: string, sale: object, snapshot: object, signature: string }>}
 *   `deliveryState` is the operation's state in the outbox, or `acknowledged`.
 */
export async function getContractDelivery({ database }, saleId) {
  const operation = await database.selectOne(
    `SELECT sequence, state, proposalNo, payload FROM outbox WHERE entityId = ? AND kind = 'sign'
     UNION ALL
     SELECT sequence, 'acknowledged', proposalNo, payload FROM acknowledged_operations
     WHERE entityId = ? AND kind = 'sign'
     ORDER BY sequence DESC LIMIT 1`,
    [saleId, saleId],
  );
  if (!operation) throw new AppError('record_not_found', `sale ${saleId} has no signing operation`);
  const { snapshot, signature, ...fields } = JSON.parse(operation.payload);
  return {
    deliveryState: operation.state,
    sale: { ...fields, id: saleId, proposalNo: operation.proposalNo },
    snapshot: JSON.parse(snapshot),
    signature,
  };
}
