import { formatAgeBand, formatMoney, formatTaxId } from '../format.js';
import { html } from './html.js';
import { EMPTY_VALUE } from './layout.js';

/** Rounds half away from zero to a hundredth of a percent, without fractional operands. */
function formatBandStep(previousCents, cents, messages) {
  const differenceCents = Math.abs(cents - previousCents);
  const basisPoints = Math.floor((differenceCents * 20000 + previousCents) / (previousCents * 2));
  const percentage = messages.formatPercentage(basisPoints);
  if (basisPoints === 0) return percentage;
  return `${cents > previousCents ? '+' : '−'}${percentage}`;
}

export function renderBeneficiaryTable({ beneficiaries, monthlyTotalCents }, messages) {
  const renderRow = (beneficiary) => html`
    <tr>
      <th scope="row" class="name">${beneficiary.name}</th>
      <td>${messages.relationships[beneficiary.relationship]}</td>
      <td>${beneficiary.taxId ? formatTaxId(beneficiary.taxId) : EMPTY_VALUE}</td>
      <td>${messages.formatDate(beneficiary.birthDate)}</td>
      <td class="number">${beneficiary.age}</td>
      <td class="number">${formatAgeBand(beneficiary)}</td>
      <td class="number">${formatMoney(beneficiary.monthlyCents)}</td>
    </tr>
  `;
  // The total is not in a <tfoot>, which would repeat under a partial list on each printed page.
  return html`
    <table>
      <thead>
        <tr>
          <th>${messages.name}</th>
          <th>${messages.relationship}</th>
          <th>${messages.taxId}</th>
          <th>${messages.birthDate}</th>
          <th class="number">${messages.age}</th>
          <th class="number">${messages.ageBand}</th>
          <th class="number">${messages.monthlyPrice}</th>
        </tr>
      </thead>
      <tbody>
        ${beneficiaries.map(renderRow)}
        <tr class="total">
          <th scope="row" colspan="5">${messages.monthlyTotal}</th>
          <td class="number" colspan="2">${formatMoney(monthlyTotalCents)}</td>
        </tr>
      </tbody>
    </table>
  `;
}

export function renderBandTable({ bands, beneficiaries }, messages) {
  const renderRow = (band, index) => {
    const beneficiaryCount = beneficiaries.filter(({ minAge }) => minAge === band.minAge).length;
    const step =
      index === 0
        ? EMPTY_VALUE
        : formatBandStep(bands[index - 1].monthlyCents, band.monthlyCents, messages);
    return html`
      <tr class="${beneficiaryCount > 0 && 'current'}">
        <th scope="row">${formatAgeBand(band)}</th>
        <td>${beneficiaryCount > 0 && messages.formatBeneficiaryCount(beneficiaryCount)}</td>
        <td class="number">${step}</td>
        <td class="number">${formatMoney(band.monthlyCents)}</td>
      </tr>
    `;
  };
  return html`
    <table class="bands">
      <thead>
        <tr>
          <th>${messages.ageBand}</th>
          <th>${messages.beneficiaries}</th>
          <th class="number">${messages.bandStep}</th>
          <th class="number">${messages.monthlyPrice}</th>
        </tr>
      </thead>
      <tbody>
        ${bands.map(renderRow)}
      </tbody>
    </table>
  `;
}
