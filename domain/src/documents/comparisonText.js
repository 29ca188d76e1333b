import { formatMoney } from '../format.js';
import { summarizeComparison } from './comparison.js';
import { describeBandChange } from './descriptions.js';
import { getMessages } from './messages/index.js';

function listPriceLines(quote, beneficiaries, messages) {
  if (!quote.isPriced) return [messages.formatMissingAges(quote.missingAges)];
  const total = `${formatMoney(quote.monthlyTotalCents)} ${messages.perMonth}`;
  return [
    quote.isCheapest ? `${total} · ${messages.lowestPrice}` : total,
    ...beneficiaries.map(({ label, age }, index) => {
      const price = formatMoney(quote.lines[index].band.monthlyCents);
      return `- ${label}, ${messages.formatAge(age)}: ${price}`;
    }),
  ];
}

/** @param {import('./comparison.js').Comparison} comparison */
export function formatComparisonText(comparison) {
  const { regionName, pricingDate, repName, language } = comparison;
  const messages = getMessages(language);
  const { beneficiaries, quotes } = summarizeComparison(comparison);
  const paragraphs = [
    [
      messages.comparisonTitle,
      `${regionName} · ${messages.formatBeneficiaryCount(beneficiaries.length)}`,
      `${messages.pricingDate} ${messages.formatDate(pricingDate)}`,
    ],
    ...quotes.map((quote) => [
      `${quote.plan.name} (${quote.plan.operator})`,
      ...listPriceLines(quote, beneficiaries, messages),
      ...quote.features.map(({ label, value }) => `${label}: ${value}`),
      ...quote.bandChanges.map((change) => describeBandChange(change, messages)),
    ]),
    [messages.comparisonNote, `${messages.rep}: ${repName}`],
  ];
  const text = paragraphs.map((lines) => lines.join('\n')).join('\n\n');
  // The receiving app is unknown, so the text does not depend on how it treats a no-break space.
  return text.replace(/\u00a0/g, ' ');
}
