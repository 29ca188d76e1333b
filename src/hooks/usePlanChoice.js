import { useState } from 'react';

function listPricedPlans(quotes) {
  return quotes
    .filter((quote) => quote.monthlyTotalCents !== null)
    .map(({ plan, monthlyTotalCents }) => ({
      id: plan.id,
      name: plan.name,
      totalCents: monthlyTotalCents,
    }));
}

/**
 * Holds the plan chosen in a comparison, the cheapest at first. `chosenPlan` is null if that plan
 * has no price, and never falls back to another plan.
 *
 * `previousPlans` has the totals before a re-run, or before prices changed on the open screen.
 */
export function usePlanChoice(comparison, initialPlanId) {
  const plans = listPricedPlans(comparison.quotes);
  const [initialPlans] = useState(plans);
  const [planId, choosePlan] = useState(initialPlanId ?? plans[0]?.id);
  const hasChanged = initialPlans.some(
    ({ id, totalCents }) => comparison.totals[id] !== totalCents,
  );
  return {
    chosenPlan: plans.find(({ id }) => id === planId) ?? null,
    choosePlan,
    hasPricedPlans: plans.length > 0,
    previousPlans: comparison.previousPlans ?? (hasChanged ? initialPlans : []),
  };
}
