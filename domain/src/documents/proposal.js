import { listBandChanges } from '../pricing.js';
import { describeBandChange } from './descriptions.js';
import { html } from './html.js';
import { getMessages } from './messages/index.js';
import { renderSaleDocument } from './saleDocument.js';

function renderBandChangeNotice({ bands, beneficiaries, pricingDate }, messages) {
  const changes = listBandChanges({ bands, beneficiaries, today: pricingDate });
  if (changes.length === 0) return null;
  return html`
    <div class="notice no-break">
      <h3>${messages.bandChangeTitle}</h3>
      ${changes.map((change) => html`<p>${describeBandChange(change, messages)}</p>`)}
    </div>
  `;
}

/**
 * @param {object} input.snapshot The parsed snapshot.
 * @param {string | null} input.proposalNo Null until the server assigns it.
 */
export function renderProposalHtml({ snapshot, proposalNo }) {
  const messages = getMessages(snapshot.language);
  return renderSaleDocument({
    snapshot,
    proposalNo,
    title: messages.proposalTitle,
    notice: renderBandChangeNotice(snapshot, messages),
    closing: html`<p class="note">${messages.proposalNote}</p>`,
  });
}
