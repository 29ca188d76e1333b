import { formatMoney } from '@soleira/domain';

/** Joins the parts of a subtitle, skipping absent ones. */
export function joinPhrases(...phrases) {
  return phrases.filter(Boolean).join(' · ');
}

export function describeMonthlyTotal(t, totalCents) {
  return `${formatMoney(totalCents)} ${t('common.perMonth')}`;
}

export function describeMissingAges(t, ages) {
  return t('common.noPriceForAge', { count: ages.length, ages: ages.join(', ') });
}

export function describeBeneficiary(t, { relationship, age }) {
  return joinPhrases(t(`common.relationship.${relationship}`), t('common.age', { count: age }));
}

export function describePlan(t, { coverage, accommodation, coPay }) {
  return joinPhrases(
    t(`common.coverage.${coverage}`),
    accommodation && t(`common.accommodation.${accommodation}`),
    t(`common.coPay.${coPay}`),
  );
}

export function describeHistoryEntry(t, { type, outcome }) {
  if (type === 'status_change') return t(`common.statusChange.${outcome}`);
  return joinPhrases(
    t(`common.contactType.${type}`),
    outcome && t(`common.contactOutcome.${outcome}`),
  );
}
