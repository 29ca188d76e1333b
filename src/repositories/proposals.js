import { hasSameContractContent, isSaleEditable } from '@soleira/domain';

import { listDependents } from './dependents';
import { hasSigningOperation, listRecordOperations } from './outbox';
import { findRecord, getRecord } from './records';
import { buildCurrentSnapshot } from './sales';
import { getToday } from './time';

/**
 * @typedef {'closed' | 'unpriced' | 'draft' | 'outdated' | 'current'} ProposalState A `closed` sale
 *   is signed or cancelled. An `outdated` proposal no longer matches today's data.
 */

async function priceSale(store, { sale, language }) {
  try {
    const currentSnapshot = await buildCurrentSnapshot(store, { sale, language });
    return { currentSnapshot, missingAges: [] };
  } catch (error) {
    if (error.code !== 'plan_unavailable') throw error;
    return { currentSnapshot: null, missingAges: error.details.missingAges };
  }
}

/** @returns {ProposalState} */
function getProposalState({ sale, operations, issuedSnapshot, currentSnapshot }) {
  // The row can show the server's unsigned copy while a signature is still in the outbox.
  if (!isSaleEditable(sale.status) || hasSigningOperation(operations)) return 'closed';
  if (!currentSnapshot) return 'unpriced';
  if (!issuedSnapshot) return 'draft';
  return hasSameContractContent(issuedSnapshot, currentSnapshot) ? 'current' : 'outdated';
}

/** Compares a draft or proposal with today's people, prices, terms and date. */
export async function evaluateProposal(store, { sale, language }) {
  const [operations, { currentSnapshot, missingAges }] = await Promise.all([
    listRecordOperations(store, sale.id),
    priceSale(store, { sale, language }),
  ]);
  const issuedSnapshot = JSON.parse(sale.snapshot);
  const state = getProposalState({ sale, operations, issuedSnapshot, currentSnapshot });
  const isStartDatePast = sale.startDate < getToday(store);
  const hasTotalChanged = currentSnapshot?.monthlyTotalCents !== sale.monthlyTotalCents;
  return {
    state,
    issuedSnapshot,
    currentSnapshot,
    missingAges,
    isStartDatePast,
    hasTotalChanged,
    isOutdated: state === 'draft' ? hasTotalChanged : ['outdated', 'unpriced'].includes(state),
    isSignable: state === 'current' && !isStartDatePast,
  };
}

export async function getProposal(store, { saleId, language }) {
  const sale = await getRecord(store, 'sale', saleId);
  const [evaluation, dependents, previousSale] = await Promise.all([
    evaluateProposal(store, { sale, language }),
    listDependents(store, sale.clientId),
    findRecord(store, 'sale', sale.previousSaleId),
  ]);
  return {
    ...evaluation,
    sale,
    excludedDependents: dependents.filter(({ id }) => !sale.beneficiaryIds.includes(id)),
    previousRejectReason: previousSale?.rejectReason ?? null,
  };
}
