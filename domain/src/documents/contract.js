import { formatTaxId } from '../format.js';
import { formatVerificationCode } from '../snapshot.js';
import { html } from './html.js';
import { getMessages } from './messages/index.js';
import { renderSaleDocument, renderSection } from './saleDocument.js';

const BRASILIA_OFFSET_MS = -3 * 60 * 60 * 1000;

/** Uses a fixed offset, so that the phone and the server agree whatever their time zones. */
function formatBrasiliaTime(instant, messages) {
  const [date, time] = new Date(Date.parse(instant) + BRASILIA_OFFSET_MS).toISOString().split('T');
  return `${messages.formatDate(date)}, ${time.slice(0, 5)} (${messages.timeZone})`;
}

function renderSignature({ holder }, { signature, signedAt, repName, contentHash }, messages) {
  return html`
    <p class="prose">${messages.declaration}</p>
    <div class="signature">
      <figure>
        <img src="data:image/png;base64,${signature}" alt="${messages.signatureImage}" />
        <figcaption>
          <p><strong>${holder.name}</strong></p>
          <p>${messages.holder} · ${messages.taxId} ${formatTaxId(holder.taxId)}</p>
        </figcaption>
      </figure>
      <dl>
        <dt>${messages.signedAt}</dt>
        <dd>${formatBrasiliaTime(signedAt, messages)}</dd>
        <dt>${messages.rep}</dt>
        <dd>${repName}</dd>
        <dt>${messages.verificationCode}</dt>
        <dd class="verification-code">${formatVerificationCode(contentHash)}</dd>
      </dl>
    </div>
    <p class="note">${messages.verificationNote}</p>
  `;
}

/**
 * @param {object} input.snapshot The parsed snapshot.
 * @param {object} input.signing Values that `validateSigning` accepts.
 * @param {string | null} input.proposalNo Null until the server assigns it.
 */
export function renderContractHtml({ snapshot, signing, proposalNo }) {
  const messages = getMessages(snapshot.language);
  const signature = renderSignature(snapshot, signing, messages);
  return renderSaleDocument({
    snapshot,
    proposalNo,
    title: messages.contractTitle,
    closing: renderSection(messages.signatureSection, signature, 'no-break'),
  });
}
