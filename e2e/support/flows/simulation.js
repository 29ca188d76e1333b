/** A plan's checkbox and radio button are labelled "name, price, …". */
function buildPlanPattern(planName) {
  return new RegExp(`^${planName},`);
}

export function getPlanCard(page, planName) {
  return page.getByRole('checkbox', { name: buildPlanPattern(planName) });
}

export function getPlanColumn(page, planName) {
  return page.getByRole('radio', { name: buildPlanPattern(planName) });
}

export function startSimulation(page) {
  return page.getByRole('button', { name: /^(New simulation|Nova simulação)$/ }).click();
}

export async function togglePlans(page, ...planNames) {
  for (const planName of planNames) await getPlanCard(page, planName).click();
}

/** Goes from the plan list of a simulation or a quick quote to its comparison. */
export async function comparePlans(page, ...planNames) {
  await togglePlans(page, ...planNames);
  await page.getByRole('button', { name: /^(Compare|Comparar)$/ }).click();
  await page.getByRole('radio', { name: /R\$/, checked: true }).waitFor();
}

/** Goes from Client detail to the Proposal screen of a new draft. */
export async function proposePlan(page, planName = 'Vida Plena') {
  await startSimulation(page);
  await comparePlans(page, planName);
  await page.getByRole('button', { name: /^(Create proposal|Criar proposta)$/ }).click();
}

/** Taps each age field of the quick quote and types in it, the holder's first. */
export async function enterAges(page, ages) {
  const fields = page.getByRole('textbox', { name: /^(Holder's age|Age of|Idade do)/ });
  for (const [index, age] of ages.entries()) {
    await fields.nth(index).click();
    await fields.nth(index).fill(String(age));
  }
}
