import { formatMoney } from '@soleira/domain';

/** Returns the monthly total, or the ages that have no price. */
export function describeQuotePrice(t, { monthlyTotalCents, missingAges }) {
  return monthlyTotalCents === null
    ? t('common.noPriceForAge', { age: missingAges.join(', ') })
    : `${formatMoney(monthlyTotalCents)} ${t('common.perMonth')}`;
}
