import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { buildSeedFamily } from '../../dev/server/seed/families.mjs';
import { pressButton, pressControl, triggerSync } from '../support/controls.js';
import {
  addDependent,
  fillClientForm,
  fillDependentForm,
  openClient,
  openClientsTab,
  openNewClientForm,
  pickFollowUp,
  saveForm,
} from '../support/flows/clients.js';
import { comparePlans, enterAges } from '../support/flows/simulation.js';
import { editClient, findUser, insertLargeFamily, LONG_NAME } from '../support/serverRecords.js';
import { restartApp, signIn } from '../support/signIn.js';
import { test } from './fixtures.js';

const AUTOSAVE_TIMEOUT_MS = 1500;

const { client: clientWithSale } = buildSeedFamily(0);
const { client: clientWithOverdueFollowUp } = buildSeedFamily(5);

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

test('clients: first registration', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await openClientsTab(page);
  await captureScreen('clients-empty');

  await openNewClientForm(page);
  await captureScreen('client-form-empty');
  await fillClientForm(page, { name: LONG_NAME, taxId: '12345678900' });
  await getField(page, t('common.fields.taxId')).click();
  await captureScreen('client-form-invalid');

  await page.waitForTimeout(AUTOSAVE_TIMEOUT_MS);
  await restartApp(page);
  await openNewClientForm(page);
  await getField(page, t('common.fields.taxId')).fill('52998224725');
  await captureScreen('client-form-restored');
  await page.context().setOffline(true);
  await pressButton(page, t('clients.geotag.capture'));
  await captureScreen('client-form-address');

  await saveForm(page);
  await captureScreen('client-detail-new');
  await addDependent(page);
  await pressControl(page, 'radio', t('clients.detail.history'));
  await captureScreen('client-history-empty');
  await pressButton(page, t('common.actions.back'));
  await captureScreen('clients-offline');
});

test('clients: list and duplicate', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClientsTab(page);
  await page.getByRole('radio', { name: 'Campinas' }).waitFor();
  await captureScreen('clients');
  await page.getByRole('searchbox').fill('Zuleica');
  await captureScreen('clients-no-results');

  await openNewClientForm(page);
  await getField(page, t('common.fields.taxId')).fill(clientWithSale.taxId);
  await captureScreen('client-form-duplicate');
  await getField(page, t('common.fields.phone')).fill('+351 912 345 678');
  await page.getByRole('button', { name: t('common.fields.name') }).click();
  await getField(page, t('common.fields.street')).click();
  await captureScreen('client-form-missing-fields');
  await pressButton(page, t('common.actions.back'));
  await captureScreen('client-form-discard');
});

test('clients: detail and dependents', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, clientWithSale.name);
  for (const section of ['details', 'history', 'overview']) {
    await pressControl(page, 'radio', t(`clients.detail.${section}`));
    await captureScreen(`client-${section}`);
  }

  await pressControl(page, 'radio', t('clients.detail.details'));
  await page.getByText(t('clients.detail.registeredOn')).scrollIntoViewIfNeeded();
  await captureScreen('client-map');
  await pressControl(page, 'radio', t('clients.detail.overview'));

  await pressButton(page, t('clients.detail.message'));
  await captureScreen('client-message');
  await pressButton(page, t('common.actions.close'));
  await pressButton(page, t('common.actions.more'));
  await pressButton(page, t('clients.deletion.action'));
  await captureScreen('client-deletion-refused');
  await pressButton(page, t('common.actions.close'));

  await page.getByRole('button', { name: t('common.relationship.child') }).click();
  await captureScreen('dependent-form');
  await fillDependentForm(page, { birthDate: '1990-05-20' });
  await page.getByRole('button', { name: t('common.fields.taxId') }).click();
  await captureScreen('dependent-form-invalid');
});

test('clients: limits and removal', async ({ page, server, openApp, captureScreen, t }) => {
  insertLargeFamily(server);
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, LONG_NAME);
  await captureScreen('client-dependent-limit');
  await pressButton(page, t('common.actions.more'));
  await pressButton(page, t('clients.deletion.action'));
  await captureScreen('client-deletion');
  await pressButton(page, t('common.actions.cancel'));

  await page.getByRole('button', { name: 'Hermenegildo' }).click();
  await pressButton(page, t('clients.dependent.remove'));
  await captureScreen('dependent-removal');
  await pressButton(page, t('common.actions.cancel'));
  await pressButton(page, t('common.actions.back'));

  editClient(server, LONG_NAME, { ownerId: findUser(server, 'teammate').id });
  await triggerSync(page);
  await page.getByText(t('common.notFound')).waitFor();
  await captureScreen('client-not-found');
});

test('clients: log contact', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await openClient(page, clientWithOverdueFollowUp.name);
  await captureScreen('client-follow-up-overdue');

  await pressButton(page, t('history.logContact'));
  await captureScreen('log-contact-empty');
  await pressControl(page, 'radio', t('common.contactOutcome.call_back'));
  await getField(page, t('history.note')).fill('Quer comparar com o plano atual.');
  await pressControl(page, 'radio', t('history.followUp.tomorrow'));
  await captureScreen('log-contact');
  const today = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));
  await pickFollowUp(page, { date: today, time: '00:00' });
  await captureScreen('log-contact-past-time');
});

test('clients: supervisor', async ({ page, openApp, server, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.supervisor);
  await openClientsTab(page);
  await page.getByRole('radio', { name: 'Campinas' }).waitFor();
  await captureScreen('clients-supervisor');

  await openClient(page, clientWithSale.name);
  await pressButton(page, t('common.actions.more'));
  await pressButton(page, t('clients.reassignment.action'));
  await captureScreen('client-reassignment');
  await pressButton(page, t('common.actions.close'));

  await pressButton(page, t('common.actions.edit'));
  await getField(page, t('common.fields.phone')).fill('19988881111');
  await page.context().setOffline(true);
  editClient(server, clientWithSale.name, { phone: '19977772222' });
  // The catalogue request follows the pull.
  await Promise.all([page.waitForResponse(/\/catalog/), page.context().setOffline(false)]);
  await pressButton(page, t('common.actions.save'));
  await page.getByText(t('clients.concurrentEdit.title')).waitFor();
  await captureScreen('client-form-concurrent-edit');
});

test('clients: quote registration', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await pressControl(page, 'tab', t('common.tabs.simulate'));
  await enterAges(page, [38, 7, 3]);
  await comparePlans(page, 'Vida Plena');
  await pressButton(page, t('simulation.quote.register'));
  await fillClientForm(page);
  await captureScreen('client-form-quote');

  await saveForm(page);
  await fillDependentForm(page, { birthDate: '2015-05-20' });
  await captureScreen('dependent-form-quote');
});
