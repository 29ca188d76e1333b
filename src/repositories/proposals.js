import { hasSameContractContent, isSaleEditable } from '@soleira/domain';

import { getFamily } from './dependents';
import { hasSigningOperation, listRecordOperations } from './outbox';
import { findRecord, getRecord } from './records';
import { buildCurrentSnapshot } from './sales';
import { getToday } from './time';

/**
 * @typedef {'closed' | 'unpriced' | 'draft' | 'outdated' | 'current'} ProposalState A `closed` sale
 *   is signed or cancelled. An `outdated` proposal no longer matches today's data.
 */

/** The row can show the server's unsigned copy while a signature is still in the outbox. */
export async function isSaleOpen(store, { id, status }) {
  return isSaleEditable(status) && !hasSigningOperation(await listRecordOperations(store, id));
}

async function priceSale(store, { sale, language }) {
  try {
    const currentSnapshot = await buildCurrentSnapshot(store, { sale, language });
    return { currentSnapshot, missingAges: [] };
  } catch (error) {
    if (error.code !== 'plan_unavailable') throw error;
    return { currentSnapshot: null, missingAges: error.details.missingAges };
  }
}

/** @returns {Promise<ProposalState>} */
async function getProposalState(store, { sale, issuedSnapshot, currentSnapshot }) {
  if (!(await isSaleOpen(store, sale))) return 'closed';
  if (!currentSnapshot) return 'unpriced';
  if (!issuedSnapshot) return 'draft';
  return hasSameContractContent(issuedSnapshot, currentSnapshot) ? 'current' : 'outdated';
}

/** Compares a draft or proposal with today's people, prices, terms and date. */
export async function getProposal(store, { saleId, language }) {
  const sale = await getRecord(store, 'sale', saleId);
  const { dependents } = await getFamily(store, sale.clientId);
  const previousSale = await findRecord(store, 'sale', sale.previousSaleId);
  const issuedSnapshot = JSON.parse(sale.snapshot);
  const { currentSnapshot, missingAges } = await priceSale(store, { sale, language });
  const state = await getProposalState(store, { sale, issuedSnapshot, currentSnapshot });
  const isStartDatePast = sale.startDate < getToday(store);
  const hasTotalChanged = currentSnapshot?.monthlyTotalCents !== sale.monthlyTotalCents;
  return {
    sale,
    state,
    issuedSnapshot,
    currentSnapshot,
    missingAges,
    isStartDatePast,
    hasTotalChanged,
    isOutdated: state === 'draft' ? hasTotalChanged : ['outdated', 'unpriced'].includes(state),
    isSignable: state === 'current' && !isStartDatePast,
    excludedDependents: dependents.filter(({ id }) => !sale.beneficiaryIds.includes(id)),
    previousRejectReason: previousSale?.rejectReason ?? null,
  };
}
