import { describeMissingAges, describeMonthlyTotal } from '@i18n/descriptions';

/** Returns the monthly total, or the ages that have no price. */
export function describeQuotePrice(t, { monthlyTotalCents, missingAges }) {
  return monthlyTotalCents === null
    ? describeMissingAges(t, missingAges)
    : describeMonthlyTotal(t, monthlyTotalCents);
}
