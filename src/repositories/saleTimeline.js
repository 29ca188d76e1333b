import { selectRecords } from './records';

const STATUSES_BEFORE_DECISION = ['draft', 'proposal', 'signed', 'submitted'];

/** A sale can be cancelled as a draft or as a proposal, which only the order of its entries tells. */
function listStatusesUntilCancellation(statusChanges) {
  const first = statusChanges.find(({ outcome }) => ['proposal', 'cancelled'].includes(outcome));
  return first?.outcome === 'proposal' ? ['draft', 'proposal'] : ['draft'];
}

function listReachedStatuses({ status }, statusChanges) {
  if (status === 'cancelled') return [...listStatusesUntilCancellation(statusChanges), status];
  const index = STATUSES_BEFORE_DECISION.indexOf(status);
  if (index === -1) return [...STATUSES_BEFORE_DECISION, status];
  return STATUSES_BEFORE_DECISION.slice(0, index + 1);
}

/**
 * The sale's own status decides the steps, because an entry remains after the server has overruled
 * its change. Entries supply only the times and authors that the sale does not store.
 */
function listStatusSteps(sale, statusChanges) {
  const storedStepByStatus = {
    draft: { at: sale.createdAt },
    signed: { at: sale.signedAt, authorId: sale.ownerId, authorName: sale.repName },
    approved: { at: sale.decidedAt },
    rejected: { at: sale.decidedAt },
  };
  return listReachedStatuses(sale, statusChanges).map((status) => {
    const entry = statusChanges.find(({ outcome }) => outcome === status);
    const { at, authorId, authorName } = { ...entry, ...storedStepByStatus[status] };
    return { status, at, authorId, authorName };
  });
}

/** A contact that names no sale belongs to each of the client's sales that was under way. */
function isContactOfSale(sale, { saleId, at }) {
  if (saleId) return saleId === sale.id;
  const closedAt = sale.status === 'cancelled' ? sale.updatedAt : sale.decidedAt;
  return at >= sale.createdAt && (closedAt === null || at <= closedAt);
}

/** Returns the sale's status steps, oldest first, and its contacts, newest first. */
export async function getSaleTimeline(store, sale) {
  const entries = await selectRecords(
    store,
    'historyEntry',
    'WHERE clientId = ? AND (+saleId = ? OR +saleId IS NULL) ORDER BY at, rowid',
    [sale.clientId, sale.id],
  );
  const isStatusChange = (entry) => entry.type === 'status_change';
  return {
    statusSteps: listStatusSteps(sale, entries.filter(isStatusChange)),
    contacts: entries
      .filter((entry) => !isStatusChange(entry) && isContactOfSale(sale, entry))
      .reverse(),
  };
}
