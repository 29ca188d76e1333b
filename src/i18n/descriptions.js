/** Joins the parts of a subtitle, skipping absent ones. */
export function joinPhrases(...phrases) {
  return phrases.filter(Boolean).join(' · ');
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
