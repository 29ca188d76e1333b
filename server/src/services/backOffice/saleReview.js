import { buildContentHashInput, listBeneficiaries, repriceSnapshot } from '@soleira/domain';
import { renderContractHtml, renderProposalHtml } from '@soleira/domain/documents';
import { toOfficeDate } from '../../calendar.js';
import { requireFound } from '../../errors.js';
import { findAccount } from '../../repositories/backOffice/accounts.js';
import { listDependents } from '../../repositories/backOffice/clients.js';
import { listSaleHistory } from '../../repositories/backOffice/historyEntries.js';
import { listSaleIdsByHashPrefix } from '../../repositories/backOffice/sales.js';
import { findCatalog, getCurrentCatalog } from '../../repositories/catalogVersions.js';
import { findRecord } from '../../repositories/records.js';
import { findSaleDocument } from '../../repositories/sales.js';
import { hashSha256 } from '../tokens.js';

/** Returns the totals to show beside the signed one. A total is null if the plan has no price. */
function calculateReferenceTotals(database, snapshot) {
  const calculateTotal = (catalog) => catalog && repriceSnapshot(snapshot, catalog);
  return {
    expectedCents: calculateTotal(findCatalog(database, snapshot.catalogVersion)),
    currentCents: calculateTotal(getCurrentCatalog(database)),
  };
}

/** A sale with no snapshot has no frozen beneficiaries, so they come from the client's records. */
function listDraftBeneficiaries({ database, clock }, sale, client) {
  const dependents = listDependents(database, client.id);
  const people = listBeneficiaries({ client, dependents, today: toOfficeDate(clock.getNow()) });
  return people.filter(({ id }) => sale.beneficiaryIds.includes(id));
}

/** Returns all that a reviewer sees about `sale`. */
export function getSaleReview(context, sale) {
  const { database } = context;
  const client = findRecord(database, 'client', sale.clientId);
  const snapshot = JSON.parse(findSaleDocument(database, sale.id)?.snapshot ?? sale.snapshot);
  return {
    sale,
    client,
    snapshot,
    owner: findAccount(database, sale.ownerId),
    previousSale: sale.previousSaleId && findRecord(database, 'sale', sale.previousSaleId),
    beneficiaries: snapshot?.beneficiaries ?? listDraftBeneficiaries(context, sale, client),
    history: listSaleHistory(database, sale),
    totals: sale.reviewFlags.length > 0 ? calculateReferenceTotals(database, snapshot) : null,
  };
}

/** Returns the contract of a signed sale, or else its proposal. */
export function renderSaleDocumentHtml(database, sale) {
  const { proposalNo, signedAt, repName, contentHash } = sale;
  const document = findSaleDocument(database, sale.id);
  const snapshotJson = requireFound(
    document?.snapshot ?? sale.snapshot,
    `document of sale ${sale.id}`,
  );
  const snapshot = JSON.parse(snapshotJson);
  if (!document) return renderProposalHtml({ snapshot, proposalNo });
  const signing = { signature: document.signature, signedAt, repName, contentHash };
  return renderContractHtml({ snapshot, signing, proposalNo });
}

/** Returns the hash prefix that a typed verification code stands for, or null if it is malformed. */
export function parseVerificationCode(code) {
  const prefix = code.toLowerCase().replace(/[\s.\p{Dash}]/gu, '');
  return /^[0-9a-f]{12,64}$/.test(prefix) ? prefix : null;
}

/** Recomputes, from the stored contract, the hash of each sale whose hash starts with `prefix`. */
export function verifyContracts(database, prefix) {
  return listSaleIdsByHashPrefix(database, prefix).map((saleId) => {
    const sale = findRecord(database, 'sale', saleId);
    const document = findSaleDocument(database, saleId);
    const hash = hashSha256(buildContentHashInput({ ...document, signedAt: sale.signedAt }));
    const isIntact = hash === sale.contentHash;
    return { sale, isIntact, snapshot: isIntact ? JSON.parse(document.snapshot) : null };
  });
}
