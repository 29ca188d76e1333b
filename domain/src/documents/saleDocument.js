import { formatAddress, formatMoney, formatPhone, formatTaxId } from '../format.js';
import { isBlank } from '../validation/fields.js';
import { listPlanFeatures } from './descriptions.js';
import { html } from './html.js';
import { renderDocument, renderFieldRow } from './layout.js';
import { getMessages, listContractClauses } from './messages/index.js';
import { renderBandTable, renderBeneficiaryTable } from './saleTables.js';
import { SALE_STYLES } from './styles/sale.js';

export function renderSection(title, content, className) {
  return html`
    <section class="${className}">
      <h2>${title}</h2>
      ${content}
    </section>
  `;
}

function renderSummary(snapshot, messages) {
  const beneficiaryCount = messages.formatBeneficiaryCount(snapshot.beneficiaries.length);
  return html`
    <div class="summary">
      <div>
        <p>${snapshot.plan.operator}</p>
        <p class="plan-name">${snapshot.plan.name}</p>
      </div>
      <div class="summary-total">
        <p>${messages.monthlyTotal}</p>
        <p class="amount">${formatMoney(snapshot.monthlyTotalCents)}</p>
      </div>
    </div>
    <div class="summary-details">
      ${renderFieldRow([
        { label: messages.beneficiaries, value: beneficiaryCount },
        { label: messages.startDate, value: messages.formatDate(snapshot.startDate) },
        { label: messages.paymentDay, value: messages.formatPaymentDay(snapshot.paymentDay) },
        { label: messages.pricingDate, value: messages.formatDate(snapshot.pricingDate) },
      ])}
    </div>
  `;
}

function renderFieldGrid(rows) {
  return html`<div class="field-grid">${rows.map(renderFieldRow)}</div>`;
}

function renderHolder({ holder }, messages) {
  return renderFieldGrid([
    [
      { label: messages.name, value: holder.name, className: 'wide' },
      { label: messages.taxId, value: formatTaxId(holder.taxId) },
      { label: messages.birthDate, value: messages.formatDate(holder.birthDate) },
    ],
    [
      { label: messages.email, value: holder.email, className: 'wide' },
      { label: messages.phone, value: formatPhone(holder.phone) },
      { label: messages.sex, value: messages.sexes[holder.sex] },
    ],
    [{ label: messages.address, value: formatAddress(holder), className: 'wide' }],
  ]);
}

function renderPlan({ plan, region }, messages) {
  const listAnsFields = (label, value) => (value ? [{ label, value, className: 'double' }] : []);
  return renderFieldGrid([
    [
      { label: messages.operator, value: plan.operator, className: 'wide' },
      ...listAnsFields(messages.operatorAnsNumber, plan.operatorAnsNumber),
    ],
    [
      { label: messages.plan, value: plan.name, className: 'wide' },
      { label: messages.region, value: region.name, className: 'wide' },
      ...listAnsFields(messages.planAnsNumber, plan.planAnsNumber),
    ],
    listPlanFeatures(plan, messages),
  ]);
}

function renderTerms(terms) {
  const paragraphs = terms.trim().split(/\r?\n\s*\n/);
  // The <span> keeps the template's own indentation outside the element that preserves line breaks.
  return paragraphs.map((text) => html`<p class="prose"><span class="lines">${text}</span></p>`);
}

function renderClauses(language) {
  return listContractClauses(language).map(
    ({ title, text }) => html`<p class="prose"><strong>${title}.</strong> ${text}</p>`,
  );
}

/** Renders what a proposal and its contract share, so that the holder signs what was proposed. */
export function renderSaleDocument({ snapshot, proposalNo, title, notice, closing }) {
  const { language, terms } = snapshot;
  const messages = getMessages(language);
  return renderDocument({
    language,
    title,
    reference: { label: messages.proposalNumber, value: proposalNo ?? messages.pendingNumber },
    styles: SALE_STYLES,
    body: [
      renderSummary(snapshot, messages),
      renderSection(messages.holder, renderHolder(snapshot, messages), 'no-break'),
      renderSection(messages.planSection, renderPlan(snapshot, messages), 'no-break'),
      renderSection(messages.beneficiaries, [renderBeneficiaryTable(snapshot, messages), notice]),
      renderSection(messages.bandsSection, renderBandTable(snapshot, messages), 'no-break'),
      !isBlank(terms) && renderSection(messages.termsSection, renderTerms(terms)),
      renderSection(messages.clausesSection, renderClauses(language), 'no-break'),
      closing,
    ],
  });
}
