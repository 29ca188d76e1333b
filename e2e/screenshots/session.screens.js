import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { registerClient } from '../support/flows/clients.js';
import { signContract } from '../support/flows/sales.js';
import { proposePlan } from '../support/flows/simulation.js';
import { enterPin, PIN, signIn, submitCredentials, unlock } from '../support/signIn.js';
import { test } from './fixtures.js';

const WRONG_PIN = '000000';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('sign-in and password reset', async ({ page, server, openApp, captureScreen, t }) => {
  await openApp();
  await page.getByText(t('auth.tagline')).waitFor();
  await captureScreen('sign-in');
  await pressButton(page, t('auth.signIn'));
  await captureScreen('sign-in-invalid');
  server.setMode('offline');
  await submitCredentials(page, DEV_ACCOUNTS.rep);
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen('sign-in-offline');
  server.setMode('slow');
  await submitCredentials(page, DEV_ACCOUNTS.admin);
  await captureScreen('sign-in-slow');
  server.setMode('normal');
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-admin');
  await pressButton(page, t('auth.forgotPassword'));
  await captureScreen('password-reset');
  await pressButton(page, t('auth.reset.send'));
  await page.getByText(t('auth.reset.sentTitle')).waitFor();
  await captureScreen('password-reset-sent');
});

test('PIN set-up, Settings and the lock', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ biometrics: 'success' });
  await submitCredentials(page, DEV_ACCOUNTS.rep);
  await page.getByTestId('keypad').waitFor();
  await captureScreen('pin-setup');
  await enterPin(page, PIN);
  await enterPin(page, WRONG_PIN);
  await captureScreen('pin-setup-mismatch');
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await captureScreen('biometrics-offer');
  await pressButton(page, t('auth.biometrics.use'));

  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await captureScreen('settings');
  await pressButton(page, t('settings.language.title'));
  await captureScreen('settings-language');
  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, t('settings.changePin.title'));
  await enterPin(page, '482');
  await captureScreen('change-pin');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('settings.signOut.title'));
  await captureScreen('sign-out');

  await openApp({ biometrics: 'cancelled' });
  await page.getByTestId('keypad').waitFor();
  await captureScreen('lock');
  await pressButton(page, t('auth.forgotPin.title'));
  await captureScreen('forgot-pin');
});

test('failed unlocks', async ({ page, server, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
  await page.reload();
  for (const pin of Array(4).fill(WRONG_PIN)) await enterPin(page, pin);
  await captureScreen('lock-last-attempt');
  server.setMode('slow');
  await enterPin(page, WRONG_PIN);
  await captureScreen('lock-deleting');
  server.setMode('normal');
  await page.getByText(t('auth.notice.deleted')).waitFor();
  await captureScreen('sign-in-after-deletion');
});

test('unsynced work', async ({ page, server, openApp, captureScreen, t }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.rep);
  await registerClient(page, {
    name: 'Maria Aparecida Albuquerque de Vasconcelos Figueiredo Santos',
  });
  server.setMode('offline');
  await proposePlan(page);
  await signContract(page);
  await page.reload();
  await enterPin(page, WRONG_PIN);
  await captureScreen('lock-unsynced');
  await unlock(page);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressButton(page, t('settings.signOut.title'));
  await captureScreen('sign-out-blocked');
  await pressButton(page, t('settings.signOut.withoutSync'));
  await captureScreen('sign-out-confirmation');
  await pressButton(page, t('common.actions.cancel'));

  server.context.database.exec('DELETE FROM sessions');
  server.setMode('normal');
  await page.reload();
  await page.getByText(t('auth.notice.unauthorized')).waitFor();
  await captureScreen('sign-in-session-ended');
});

test('unreadable storage', async ({ page, openApp, captureScreen, t }) => {
  await page.addInitScript(() => localStorage.setItem('secureStore.account', 'not JSON'));
  await openApp();
  await page.getByText(t('auth.storageError.doNotUninstall')).waitFor();
  await captureScreen('storage-error');
});
