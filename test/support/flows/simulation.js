import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from '../interactions';

/** A plan's checkbox and radio button are labelled "name, price, …". */
export function buildPlanPattern(planName) {
  return new RegExp(`^${planName},`);
}

export function findPlanCard(planName) {
  return screen.findByRole('checkbox', { name: buildPlanPattern(planName) });
}

export async function togglePlans(...planNames) {
  for (const planName of planNames) await pressControl('checkbox', buildPlanPattern(planName));
}

/** Goes from the plan list of a simulation or a quick quote to its comparison. */
export async function comparePlans(...planNames) {
  await togglePlans(...planNames);
  await pressButton('Compare');
  await screen.findByRole('radio', { name: buildPlanPattern(planNames[0]) });
}

export function choosePlan(planName) {
  return pressControl('radio', buildPlanPattern(planName));
}

/** Goes from Client detail to the Proposal screen of a new draft. */
export async function proposePlan(planName = 'Vida Plena') {
  await pressButton('New simulation');
  await comparePlans(planName);
  await pressButton('Create proposal');
}

export async function quoteAges(holderAge, ...dependentAges) {
  await openTab('Simulate');
  await fillField("Holder's age", String(holderAge));
  for (const [index, age] of dependentAges.entries()) {
    await fillField(`Age of dependent ${index + 1}`, String(age));
  }
}
