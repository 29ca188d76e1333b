import { randomUUID } from 'node:crypto';
import { canTransition, validateDecision } from '@soleira/domain';
import { runInTransaction } from '../database/statements.js';
import { ApiError, requireFound } from '../errors.js';
import { saveRecord } from '../repositories/records.js';
import { findSaleDocument } from '../repositories/sales.js';
import { recordAudit } from './audit.js';
import { getVisibleSale } from './scope.js';
import { assertValid } from './validation.js';

const STATUS_BY_DECISION = { approve: 'approved', reject: 'rejected' };

/** Saves a sale whose status the server changed, together with its `status_change` entry. */
export function saveStatusChange({ database, clock }, user, sale) {
  const at = clock.getNow().toISOString();
  const savedSale = saveRecord(database, 'sale', { ...sale, updatedAt: at });
  saveRecord(database, 'historyEntry', {
    id: randomUUID(),
    clientId: sale.clientId,
    saleId: sale.id,
    type: 'status_change',
    outcome: sale.status,
    text: sale.rejectReason ?? '',
    at,
    authorId: user.id,
    authorName: user.name,
  });
  return savedSale;
}

function assertValidDecision(decision, reason) {
  const fieldErrors = validateDecision({ decision, reason });
  if (fieldErrors.reason === 'required') {
    throw new ApiError(
      'reason_required',
      'reason is required when decision is reject',
      fieldErrors,
    );
  }
  assertValid(fieldErrors);
}

function assertCanChangeStatus(sale, status) {
  if (sale.decidedAt) {
    throw new ApiError('already_decided', `sale ${sale.id} is already ${sale.status}`);
  }
  if (!canTransition(sale.status, status)) {
    throw new ApiError(
      'invalid_transition',
      `status cannot change from ${sale.status} to ${status}`,
    );
  }
  if (status === 'approved' && sale.reviewFlags.includes('price_mismatch')) {
    throw new ApiError(
      'price_mismatch',
      `sale ${sale.id} has a wrong total and can only be rejected`,
    );
  }
}

/** Approves or rejects a submitted sale. Repeating the same decision changes nothing. */
export function decideSale(context, user, { saleId, decision, reason }) {
  const { database, clock } = context;
  if (user.role === 'rep') throw new ApiError('forbidden', 'role rep cannot decide sales');
  return runInTransaction(database, () => {
    const sale = getVisibleSale(database, user, saleId);
    if (sale.ownerId === user.id) {
      throw new ApiError('own_sale', `sale ${saleId} cannot be decided by its owner`);
    }
    assertValidDecision(decision, reason);
    const status = STATUS_BY_DECISION[decision];
    if (sale.status === status) return sale;
    assertCanChangeStatus(sale, status);

    const rejectReason = status === 'rejected' ? reason.trim() : null;
    const decidedAt = clock.getNow().toISOString();
    recordAudit(context, user, `sale_${status}`, {
      saleId,
      proposalNo: sale.proposalNo,
      rejectReason,
    });
    return saveStatusChange(context, user, { ...sale, status, rejectReason, decidedAt });
  });
}

export function getSaleDocument({ database }, user, saleId) {
  const { signedAt, repName, contentHash } = getVisibleSale(database, user, saleId);
  const document = requireFound(findSaleDocument(database, saleId), `document of sale ${saleId}`);
  return { ...document, signedAt, repName, contentHash };
}
