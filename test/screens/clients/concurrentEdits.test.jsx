import { screen, waitFor } from '@testing-library/react-native';

import { openClient, saveForm, waitForClientDetail } from '../../support/flows/clients';
import { fillField, pressButton } from '../../support/interactions';
import { restartApp } from '../../support/renderApp';
import { pullClientChange, renderClientDetail } from './support';

async function renderEditedClient() {
  const app = await renderClientDetail();
  await pressButton('Edit');
  await fillField('Street', 'Rua Digitada');
  await fillField('Number', '77');
  return app;
}

test('a pull that changes another field keeps both changes', async () => {
  const app = await renderEditedClient();

  await pullClientChange(app, { district: 'Taquaral' });
  await saveForm();

  expect(app.selectRows('SELECT street, district FROM clients')).toEqual([
    { street: 'Rua Digitada', district: 'Taquaral' },
  ]);
});

test.each([
  ['Keep mine', 'Rua Digitada'],
  ['Take server', 'Rua do Servidor'],
])('"%s" decides only the field that both sides changed', async (choice, expectedStreet) => {
  const app = await renderEditedClient();
  await pullClientChange(app, { street: 'Rua do Servidor' });

  await pressButton('Save');
  await pressButton(choice);

  await waitForClientDetail();
  expect(app.selectRows('SELECT street, number FROM clients')).toEqual([
    { street: expectedStreet, number: '77' },
  ]);
});

test('a restored edit detects a change that was pulled since the edit began', async () => {
  const app = await renderEditedClient();
  await waitFor(() => expect(app.selectRows('SELECT key FROM form_drafts')).toHaveLength(1));
  await restartApp(app.services);
  await pullClientChange(app, { street: 'Rua do Servidor' });
  await openClient(app.client.name);
  await pressButton('Edit');

  await pressButton('Save');

  expect(await screen.findByText('Changed while you were editing')).toBeOnTheScreen();
  expect(screen.getByText('Rua do Servidor')).toBeOnTheScreen();
});
