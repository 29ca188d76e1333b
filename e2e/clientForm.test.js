import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { expect, test } from './support/fixtures.js';
import {
  fillClientForm,
  logContact,
  openNewClientForm,
  registerClient,
} from './support/flows/clients.js';
import { signIn } from './support/signIn.js';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signIn(page, DEV_ACCOUNTS.newRep);
});

test('typing with the return key fills and masks one field after another', async ({ page }) => {
  await openNewClientForm(page);
  await page.getByRole('textbox', { name: 'Full name' }).click();

  await page.keyboard.type('Vera Prado\n52998224725\n14031988');

  await expect(page.getByRole('textbox', { name: 'CPF' })).toHaveValue('529.982.247-25');
  await expect(page.getByRole('textbox', { name: 'Birth date' })).toHaveValue('14/03/1988');
});

test('the Save bar scrolls to a picker that is still empty', async ({ page }) => {
  await openNewClientForm(page);
  await fillClientForm(page, { sex: null });
  await page.getByRole('textbox', { name: 'Notes' }).click();
  const picker = page.getByRole('combobox', { name: 'Sex' });
  await expect(picker).not.toBeInViewport();

  await page.getByRole('button', { name: '1 field to go: Sex' }).click();

  await expect(picker).toBeInViewport();
});

test('a client and a contact entered offline reach the server on reconnect', async ({
  page,
  server,
}) => {
  await page.context().setOffline(true);
  await registerClient(page, { name: 'Zuleica Prado' });
  await logContact(page, { note: 'Left a leaflet' });

  await page.context().setOffline(false);

  const statement = server.context.database.prepare(
    'SELECT text FROM history_entries WHERE clientId = (SELECT id FROM clients WHERE name = ?)',
  );
  await expect.poll(() => statement.all('Zuleica Prado')).toEqual([{ text: 'Left a leaflet' }]);
});
