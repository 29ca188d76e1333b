import { formatMoney } from '../format.js';
import { summarizeComparison } from './comparison.js';
import { html } from './html.js';
import { EMPTY_VALUE, renderDocument, renderFieldRow } from './layout.js';
import { getMessages } from './messages/index.js';
import { COMPARISON_STYLES } from './styles/comparison.js';

/** More rows than this fit on one page only at the compact row height. */
const MAX_REGULAR_ROW_COUNT = 16;

function renderPlanHeader(quote, messages) {
  const price = quote.isPriced
    ? html`
        <p class="amount">${formatMoney(quote.monthlyTotalCents)}</p>
        <p>${messages.perMonth}</p>
      `
    : html`<p class="missing-ages">${messages.formatMissingAges(quote.missingAges)}</p>`;
  return html`
    <th scope="col">
      <p class="badge-area">${quote.isCheapest && html`<span>${messages.lowestPrice}</span>`}</p>
      <p class="truncated">${quote.plan.operator}</p>
      <p class="plan-name">${quote.plan.name}</p>
      ${price}
    </th>
  `;
}

function renderRow({ label, detail, cells }) {
  return html`
    <tr>
      <th scope="row">
        <div class="row-label">
          <p class="truncated">${label}</p>
          ${detail && html`<p class="detail">${detail}</p>`}
        </div>
      </th>
      ${cells}
    </tr>
  `;
}

function renderPriceCell(cents, messages) {
  return cents
    ? html`<td>${formatMoney(cents)}</td>`
    : html`<td class="unpriced">${messages.noPrice}</td>`;
}

function renderPriceRows({ beneficiaries, quotes }, messages) {
  return beneficiaries.map(({ label, age }, index) =>
    renderRow({
      label,
      detail: messages.formatAge(age),
      cells: quotes.map(({ lines }) => renderPriceCell(lines[index].band?.monthlyCents, messages)),
    }),
  );
}

function renderFeatureRows({ quotes }) {
  const renderCell = ({ value, isBest }) => html`<td class="${isBest && 'best'}">${value}</td>`;
  return quotes[0].features.map(({ label }, index) =>
    renderRow({ label, cells: quotes.map(({ features }) => renderCell(features[index])) }),
  );
}

/** Plans can have different bands, so one birthday may change only some of the totals. */
function renderBandChangeRows({ quotes }, messages) {
  const renderCell = (quote, beneficiary) => {
    const change = quote.bandChanges.find((item) => item.beneficiary === beneficiary);
    if (change) return renderPriceCell(change.monthlyTotalCents, messages);
    return html`<td>${quote.isPriced ? messages.noChange : EMPTY_VALUE}</td>`;
  };
  const changes = quotes.flatMap((quote) => quote.bandChanges);
  const changesByBeneficiary = new Map(changes.map((change) => [change.beneficiary, change]));
  return [...changesByBeneficiary.values()]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map((change) =>
      renderRow({
        label: change.beneficiary.label,
        detail: messages.formatBirthday(change),
        cells: quotes.map((quote) => renderCell(quote, change.beneficiary)),
      }),
    );
}

function renderTable(summary, messages) {
  const rowGroups = [
    { title: messages.pricePerPerson, rows: renderPriceRows(summary, messages) },
    { title: messages.features, rows: renderFeatureRows(summary) },
    {
      title: messages.totalAfterBandChange,
      rows: renderBandChangeRows(summary, messages),
      className: 'warning',
    },
  ].filter(({ rows }) => rows.length > 0);
  const rowCount = rowGroups.flatMap(({ rows }) => rows).length;
  const renderRowGroup = ({ title, rows, className }) => html`
    <tbody>
      <tr class="group-title ${className}">
        <th scope="rowgroup" colspan="${summary.quotes.length + 1}">${title}</th>
      </tr>
      ${rows}
    </tbody>
  `;
  return html`
    <table class="${rowCount > MAX_REGULAR_ROW_COUNT && 'compact'}">
      <thead>
        <tr>
          <td>
            <p>${messages.monthlyTotal}</p>
            <p class="amount">${messages.formatBeneficiaryCount(summary.beneficiaries.length)}</p>
          </td>
          ${summary.quotes.map((quote) => renderPlanHeader(quote, messages))}
        </tr>
      </thead>
      ${rowGroups.map(renderRowGroup)}
    </table>
  `;
}

/**
 * Returns one A4 page. Every text of unbounded length is truncated to keep it so.
 *
 * @param {import('./comparison.js').Comparison} comparison
 */
export function renderComparisonHtml(comparison) {
  const { regionName, pricingDate, repName, language } = comparison;
  const messages = getMessages(language);
  return renderDocument({
    language,
    title: messages.comparisonTitle,
    reference: { label: messages.pricingDate, value: messages.formatDate(pricingDate) },
    styles: COMPARISON_STYLES,
    body: [
      renderFieldRow([
        { label: messages.region, value: regionName },
        { label: messages.rep, value: repName },
      ]),
      renderTable(summarizeComparison(comparison), messages),
      html`<p class="note">${messages.comparisonNote}</p>`,
    ],
  });
}
