import { normalizeText } from '@soleira/domain';
import { renderContractHtml, renderProposalHtml } from '@soleira/domain/documents';

import { createTranslator } from '@i18n/translator';
import { getClientDirectory } from '@repositories/documentFiles';
import { getRecord } from '@repositories/records';
import { assertStartDateNotPast, buildCurrentSnapshot, saveProposal } from '@repositories/sales';

const MAX_HOLDER_NAME_LENGTH = 60;

/**
 * @typedef {object} SaleDocument
 * @property {'proposal' | 'contract'} kind
 * @property {object} sale
 * @property {object} snapshot The parsed snapshot.
 * @property {string} [signature] A contract's PNG in base64.
 */

function renderHtml({ kind, sale, snapshot, signature }) {
  const { proposalNo, signedAt, repName, contentHash } = sale;
  if (kind === 'proposal') return renderProposalHtml({ snapshot, proposalNo });
  const signing = { signature, signedAt, repName, contentHash };
  return renderContractHtml({ snapshot, signing, proposalNo });
}

/** The recipient of a shared file sees this name: `contrato-joao-da-silva-2027-48301927.pdf`. */
function buildFileName({ kind, sale, snapshot }) {
  const prefix = createTranslator(snapshot.language).t(`sales.documents.${kind}.filePrefix`);
  const holderName = snapshot.holder.name.slice(0, MAX_HOLDER_NAME_LENGTH);
  const words = normalizeText([prefix, holderName, sale.proposalNo].join(' ')).match(/[a-z0-9]+/g);
  return `${words.join('-')}.pdf`;
}

/**
 * Returns the URI of a document's PDF. Its path holds a hash of its content, so any change, such as
 * the arrival of the proposal number, makes a new file, which replaces the previous one.
 *
 * @param {SaleDocument} document
 */
export async function getOrCreatePdf(store, document) {
  const { crypto, files, printer } = store.services;
  const { kind, sale } = document;
  const html = renderHtml(document);
  const directory = `${getClientDirectory(store, sale.clientId)}/${sale.id}/${kind}`;
  const path = `${directory}/${await crypto.hashSha256(html)}/${buildFileName(document)}`;
  if (!(await files.hasFile(path))) {
    const temporaryUri = await printer.createPdf(html);
    await files.deleteDirectory(directory);
    await files.moveFile(temporaryUri, path);
  }
  return files.getUri(path);
}

/** Prices the sale on today's data, creates its PDF, and only then saves it as a proposal. */
export async function generateProposal(store, { saleId, language }) {
  const sale = await getRecord(store, 'sale', saleId);
  assertStartDateNotPast(store, sale.startDate);
  const snapshot = await buildCurrentSnapshot(store, { sale, language });
  await getOrCreatePdf(store, { kind: 'proposal', sale, snapshot });
  return saveProposal(store, { saleId, snapshot });
}
