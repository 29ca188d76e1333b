// Registering the people of a quick quote takes one form for each of `quote.ages`, holder first.

/** Returns the route that follows the form of the person at `personIndex`. */
export function getNextQuoteRoute({ clientId, quote, personIndex }) {
  const { ages, region, planIds, planId } = quote;
  if (personIndex + 1 < ages.length) {
    return { name: 'DependentForm', params: { clientId, quote, personIndex: personIndex + 1 } };
  }
  return { name: 'Comparison', params: { clientId, selection: { region, planIds, planId } } };
}

export function describeQuoteStep(t, quote, personIndex) {
  return t('clients.quote.step', { step: personIndex + 1, stepCount: quote.ages.length });
}
