// Registering the beneficiaries of a quick quote takes one form for each of `quote.ages`, holder first.

/** Returns the route that follows the form for `beneficiaryIndex`. */
export function getNextQuoteRoute({ clientId, quote, beneficiaryIndex }) {
  const { ages, region, planIds, planId } = quote;
  if (beneficiaryIndex + 1 < ages.length) {
    return {
      name: 'DependentForm',
      params: { clientId, quote, beneficiaryIndex: beneficiaryIndex + 1 },
    };
  }
  return { name: 'Comparison', params: { clientId, selection: { region, planIds, planId } } };
}

export function describeQuoteStep(t, quote, beneficiaryIndex) {
  return t('clients.quote.step', { step: beneficiaryIndex + 1, stepCount: quote.ages.length });
}
