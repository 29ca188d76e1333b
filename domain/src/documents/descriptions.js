import { formatMoney, getFirstName } from '../format.js';

/** `score` ranks the plans of a comparison, higher first. A feature without it has no best value. */
export function listPlanFeatures(plan, messages) {
  return [
    { label: messages.coverage, value: messages.coverages[plan.coverage] },
    {
      label: messages.accommodation,
      value: messages.accommodations[plan.accommodation] ?? messages.noAccommodation,
    },
    {
      label: messages.coPay,
      value: plan.coPay ? messages.yes : messages.none,
      score: plan.coPay ? 0 : 1,
    },
    {
      label: messages.waitingPeriod,
      value: plan.waitingDays === 0 ? messages.none : messages.formatDayCount(plan.waitingDays),
      score: -plan.waitingDays,
    },
    {
      label: messages.network,
      value: messages.formatProviderCount(plan.networkSize),
      score: plan.networkSize,
    },
  ];
}

/** @param {object} change An item of `listBandChanges`. */
export function describeBandChange(change, messages) {
  const consequence =
    change.monthlyTotalCents === null
      ? messages.noPriceAfterBandChange
      : messages.formatNewTotal(formatMoney(change.monthlyTotalCents));
  const name = getFirstName(change.beneficiary.name);
  return `${name} ${messages.formatBirthday(change)}: ${consequence}.`;
}
