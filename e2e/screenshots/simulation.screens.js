import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { pressButton, triggerSync } from '../support/controls.js';
import { openClient } from '../support/flows/clients.js';
import {
  comparePlans,
  enterAges,
  getPlanCard,
  getPlanColumn,
  startSimulation,
  togglePlans,
} from '../support/flows/simulation.js';
import {
  insertLargeFamily,
  LONG_NAME,
  publishScaledPrices,
  republishCatalog,
} from '../support/serverRecords.js';
import { signIn } from '../support/signIn.js';
import { test } from './fixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const COMPARED_PLANS = ['Vida Leve', 'Vida Plena', 'Brasil Total'];

/** Withdraws Vida Leve and removes the first age band of Vida Plena. */
function publishReducedCatalog(server) {
  republishCatalog(server, ({ plans, priceBands }) => {
    const reducedPlanId = plans.find(({ name }) => name === 'Vida Plena').id;
    return {
      plans: plans.map((plan) => ({ ...plan, active: plan.name !== 'Vida Leve' })),
      priceBands: priceBands.filter((band) => band.planId !== reducedPlanId || band.minAge > 0),
    };
  });
}

test('simulation, comparison and saved simulations', async ({
  page,
  server,
  openApp,
  captureScreen,
  t,
}) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, 'Adriana Furtado');
  await startSimulation(page);
  await getPlanCard(page, 'Sorriso').waitFor();
  await captureScreen('simulation');

  await pressButton(page, t('simulation.filters.coverage'));
  await captureScreen('simulation-filter');
  await page.getByRole('radio', { name: t('common.coverage.full') }).click();
  await pressButton(page, t('simulation.filters.accommodation'));
  await page.getByRole('radio', { name: t('common.accommodation.none') }).click();
  await captureScreen('simulation-no-results');
  await pressButton(page, t('common.accommodation.none'));
  await page.getByRole('radio', { name: t('simulation.filters.anyAccommodation') }).click();
  await togglePlans(page, ...COMPARED_PLANS);
  await captureScreen('simulation-selected');
  await getPlanCard(page, 'Melhor Idade').scrollIntoViewIfNeeded();
  await captureScreen('simulation-missing-band');

  await comparePlans(page);
  await getPlanColumn(page, 'Vida Plena').click();
  await captureScreen('comparison');
  await pressButton(page, t('simulation.share.title'));
  await captureScreen('comparison-share');
  await pressButton(page, t('common.actions.close'));
  await pressButton(page, t('simulation.comparison.save'));
  await page.getByRole('button', { name: t('simulation.comparison.saved') }).waitFor();
  await captureScreen('comparison-saved');

  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('common.actions.back'));
  const savedRow = page.getByRole('button', { name: COMPARED_PLANS.join(', ') });
  await savedRow.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('saved-simulations');

  publishScaledPrices(server, 1.08);
  await triggerSync(page);
  await page.getByText(t('simulation.saved.outdated')).first().waitFor();
  await captureScreen('saved-simulations-outdated');
  await savedRow.click();
  await page.getByText(t('simulation.saved.previousTotals')).waitFor();
  await captureScreen('comparison-outdated');
  await pressButton(page, t('simulation.saved.rerun'));
  await page.getByText(t('simulation.totalChanges.title')).waitFor();
  await captureScreen('comparison-rerun');
});

test('eleven beneficiaries', async ({ page, server, openApp, captureScreen, t }) => {
  insertLargeFamily(server);
  publishScaledPrices(server, 2);
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, LONG_NAME);
  await startSimulation(page);
  await getPlanCard(page, 'Sorriso').waitFor();
  await captureScreen('simulation-large-family');

  await pressButton(page, t('simulation.filters.accommodation'));
  await page.getByRole('radio', { name: t('common.accommodation.private') }).click();
  await comparePlans(page, 'Vida Plena', 'Família Mais', 'Brasil Total');
  await getPlanColumn(page, 'Brasil Total').click();
  await captureScreen('comparison-large-family');
});

test('quick quote', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await page.getByRole('tab', { name: t('common.tabs.simulate') }).click();
  await page.getByText(t('simulation.quote.noAges.title')).waitFor();
  await captureScreen('quick-quote-empty');
  await pressButton(page, t('simulation.clientPicker.open'));
  await page.getByRole('button', { name: 'Adriana Furtado' }).waitFor();
  await captureScreen('client-picker');
  await page.getByRole('searchbox').fill('zuleica');
  await captureScreen('client-picker-no-results');
  await pressButton(page, t('common.actions.back'));

  await enterAges(page, [38, 410]);
  await captureScreen('quick-quote-invalid-age');
  await enterAges(page, [38, 41, 7]);
  await togglePlans(page, 'Consulta Já');
  await captureScreen('quick-quote');
  await comparePlans(page);
  await captureScreen('quick-quote-single-plan');
  await pressButton(page, t('common.actions.back'));

  await page.context().setOffline(true);
  await enterAges(page, [17, 41, 7, 102, 68, 15, 13, 11, 9, 4, 0]);
  await captureScreen('quick-quote-offline-large-family');
  await comparePlans(page, 'Sorriso');
  await captureScreen('quick-quote-underage-holder');
});

test('no catalogue', async ({ page, openApp, captureScreen, t }) => {
  await page.route('**/catalog*', (route) => route.abort());
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await page.getByRole('tab', { name: t('common.tabs.simulate') }).click();
  await captureScreen('quick-quote-no-catalog');
});

test('catalogue change during a comparison', async ({
  page,
  server,
  openApp,
  captureScreen,
  t,
}) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await page.getByRole('tab', { name: t('common.tabs.simulate') }).click();
  await enterAges(page, [38, 7]);
  await comparePlans(page, 'Consulta Já', 'Vida Leve', 'Vida Plena');
  await getPlanColumn(page, 'Vida Plena').click();

  publishReducedCatalog(server);
  await triggerSync(page);
  await page.getByText(t('simulation.comparison.choosePlan')).waitFor();
  await captureScreen('comparison-catalog-changed');

  republishCatalog(server, ({ plans }) => ({
    plans: plans.map((plan) => ({ ...plan, active: plan.name === 'Sorriso' })),
  }));
  await triggerSync(page);
  await page.getByText(t('simulation.comparison.unavailable.title')).waitFor();
  await captureScreen('comparison-unavailable');
});

test('no clients and an old catalogue', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await page.getByRole('tab', { name: t('common.tabs.simulate') }).click();
  await pressButton(page, t('simulation.clientPicker.open'));
  await captureScreen('client-picker-empty');
  await pressButton(page, t('common.actions.back'));

  // A sync every six days keeps the session open while the catalogue is unreachable.
  await page.route('**/catalog*', (route) => route.abort());
  for (let elapsedDays = 6; elapsedDays <= 36; elapsedDays += 6) {
    await page.clock.setSystemTime(Date.now() + elapsedDays * DAY_MS);
    await Promise.all([page.waitForRequest('**/catalog*'), triggerSync(page)]);
  }
  await enterAges(page, [38, 7]);
  await page.getByText(t('simulation.catalogAge.title')).last().waitFor();
  await captureScreen('quick-quote-old-catalog');
});
