import { formatMoney } from '@soleira/domain';

import { joinPhrases } from '@i18n/descriptions';

/** "Essencial · 3 lives", then `separator`, then "R$ 812,40 a month from 1 February 2027". */
export function describeOffer({ t, formatDate }, snapshot, separator = ' · ') {
  const plan = joinPhrases(
    snapshot.plan.name,
    t('common.beneficiaryCount', { count: snapshot.beneficiaries.length }),
  );
  const price = t('sales.totalFromDate', {
    total: formatMoney(snapshot.monthlyTotalCents),
    // No-break spaces keep the date on one line.
    date: formatDate(snapshot.startDate).replaceAll(' ', '\u00a0'),
  });
  return plan + separator + price;
}
