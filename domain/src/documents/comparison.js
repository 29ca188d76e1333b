import { getFirstName } from '../format.js';
import { listBandChanges } from '../pricing.js';
import { listPlanFeatures } from './descriptions.js';
import { getMessages } from './messages/index.js';

/**
 * @typedef {object} Comparison
 * @property {import('../pricing.js').Quote[]} quotes One to three, for the same beneficiaries. In a
 *   quick quote a beneficiary has only `id` and `age`.
 * @property {string} regionName
 * @property {string} pricingDate
 * @property {string} repName
 * @property {'pt-BR' | 'en'} language
 */

/** A score that all plans share is not the best one. */
function isBestScore(score, scores) {
  return score === Math.max(...scores) && score > Math.min(...scores);
}

function listComparedFeatures(plan, quotes, messages) {
  const featureLists = quotes.map((quote) => listPlanFeatures(quote.plan, messages));
  return listPlanFeatures(plan, messages).map((feature, index) => {
    const scores = featureLists.map((features) => features[index].score);
    return { ...feature, isBest: isBestScore(feature.score, scores) };
  });
}

/** Derives the values that the screen, the PDF and the plain text of a comparison all show. */
export function summarizeComparison({ quotes, pricingDate, language }) {
  const messages = getMessages(language);
  const beneficiaries = quotes[0].lines.map(({ beneficiary }, index) => ({
    ...beneficiary,
    label: beneficiary.name
      ? getFirstName(beneficiary.name)
      : messages.formatUnnamedBeneficiary(index + 1),
  }));
  const hasBirthDates = beneficiaries.every(({ birthDate }) => birthDate);
  const pricedQuotes = quotes.filter((quote) => quote.monthlyTotalCents !== null);
  const priceScores = pricedQuotes.map((quote) => -quote.monthlyTotalCents);

  const summarizeQuote = (quote) => {
    const isPriced = pricedQuotes.includes(quote);
    return {
      ...quote,
      isPriced,
      isCheapest: isPriced && isBestScore(-quote.monthlyTotalCents, priceScores),
      features: listComparedFeatures(quote.plan, quotes, messages),
      bandChanges:
        isPriced && hasBirthDates
          ? listBandChanges({ bands: quote.bands, beneficiaries, today: pricingDate })
          : [],
    };
  };
  return { beneficiaries, quotes: quotes.map(summarizeQuote) };
}
