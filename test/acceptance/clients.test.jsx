import { screen } from '@testing-library/react-native';

import {
  fillClientForm,
  openClient,
  openNewClientForm,
  registerClient,
} from '../support/flows/clients';
import { fillField, pressButton } from '../support/interactions';
import { renderSignedInApp } from '../support/renderApp';
import { startTestServer } from '../support/testServer';

const TAX_ID = '52998224725';

test('acceptance 2: an offline client is saved as pending, and a duplicate tax ID is blocked', async () => {
  const { setOnline } = await renderSignedInApp();
  await setOnline(false);

  await registerClient({ name: 'Marina Albuquerque', taxId: TAX_ID });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Marina Albuquerque/ })).toHaveTextContent(
    /Pending/,
  );

  await openNewClientForm();
  await fillClientForm({ name: 'Paula Rezende', taxId: TAX_ID });

  expect(await screen.findByText('A client with this CPF already exists.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('acceptance 3: a tax ID that fails the checksum shows an error and disables Save', async () => {
  await renderSignedInApp();
  await openNewClientForm();
  await fillClientForm({ taxId: TAX_ID });
  expect(screen.getByLabelText('Save')).toBeEnabled();

  await fillField('CPF', '123.456.789-00');

  expect(await screen.findByText('This CPF is not valid. Check the digits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('acceptance 11: deleting a client with a signed sale is refused with a message', async () => {
  const server = await startTestServer();
  const client = server.insertClient();
  server.insertSubmittedSale({ client });
  const { selectRows } = await renderSignedInApp({ server });
  await openClient(client.name);

  await pressButton('More options');
  await pressButton('Delete client');

  expect(
    await screen.findByText('This client has a signed sale and cannot be deleted.'),
  ).toBeOnTheScreen();
  expect(selectRows('SELECT deleted FROM clients')).toEqual([{ deleted: 0 }]);
});
