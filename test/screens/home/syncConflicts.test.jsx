import { screen, waitFor } from '@testing-library/react-native';

import { deleteClient } from '@repositories/clients';
import { cancelSale } from '@repositories/sales';

import { openClient, saveForm } from '../../support/flows/clients';
import { openSyncCenter } from '../../support/flows/home';
import { openProposal, openSignaturePad, signOnPad } from '../../support/flows/sales';
import {
  answerDialog,
  fillField,
  openTab,
  pressButton,
  pressElement,
  waitUntilAbsent,
} from '../../support/interactions';
import { addProposal } from '../../support/localRecords';
import { renderSignedInApp, restartApp } from '../../support/renderApp';
import { renderAppWithSale } from '../../support/saleScenarios';
import { changeOnOtherPhone, countServerRows, editClient } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

async function editPhoneNumber() {
  await pressButton('Edit');
  await fillField('Phone', '11900000177');
  await saveForm();
  await pressButton('Back');
}

async function deleteOpenClient() {
  await pressButton('More options');
  await pressButton('Delete client');
  await answerDialog('Delete');
}

const editPostalCode = (store, client) => editClient(store, client, { postalCode: '13076000' });

async function renderConflict({
  changeOnPhone = editPhoneNumber,
  changeOnServer = editPostalCode,
} = {}) {
  const server = await startTestServer();
  const client = server.insertClient();
  const { setOnline } = await renderSignedInApp({ server });
  await changeOnOtherPhone(server, 'supervisor', (store) => changeOnServer(store, client));
  await setOnline(false);
  await openClient(client.name);
  await changeOnPhone();
  await setOnline(true);
  await openSyncCenter();
  await screen.findByText('Keep mine');
  return { findServerClient: () => server.findRecord('client', client.id) };
}

async function renderSupersededContract() {
  const { server, services, sale, setOnline } = await renderAppWithSale(addProposal);
  await changeOnOtherPhone(server, 'supervisor', (store) => cancelSale(store, sale.id));
  await setOnline(false);
  await openProposal();
  await openSignaturePad();
  await signOnPad();
  await setOnline(true);
  await restartApp(services);
  await openSyncCenter();
  return { server };
}

describe('changes to different fields', () => {
  test('are shown side by side, formatted', async () => {
    await renderConflict();

    expect(screen.getByLabelText('Phone, Mine: (11) 90000-0177')).toBeVisible();
    expect(screen.getByLabelText('Phone, Server: (19) 90000-0142')).toBeVisible();
    expect(screen.getByLabelText('CEP, Mine: 13025-000')).toBeVisible();
    expect(screen.getByLabelText('CEP, Server: 13076-000')).toBeVisible();
  });

  test('both survive "Keep mine"', async () => {
    const { findServerClient } = await renderConflict();

    await pressButton('Keep mine');

    await screen.findByText('Everything is synced');
    expect(findServerClient()).toMatchObject({ phone: '11900000177', postalCode: '13076000' });
  });
});

test('a double tap on "Take server" does not resolve the next conflict', async () => {
  const server = await startTestServer();
  const clients = ['Bruno Siqueira', 'Helena Prado'].map((name) => server.insertClient({ name }));
  const { services, setOnline, selectRows } = await renderSignedInApp({ server });
  await setOnline(false);
  for (const client of clients) {
    await openClient(client.name);
    await editPhoneNumber();
    server.updateClient(client.id, { number: '7' });
  }
  await setOnline(true);
  await openSyncCenter();
  await waitFor(() => expect(screen.queryAllByText('Take server').length).toBe(2));
  // No timer fires between the two taps, however slow the test run is.
  jest.spyOn(services.clock, 'setTimeout').mockReturnValue(0);

  await pressElement(screen.getAllByText('Take server')[0]);
  await waitUntilAbsent(() => screen.queryByText('Bruno Siqueira'));
  await pressElement(screen.getByText('Take server'));

  expect(selectRows('SELECT entityId FROM outbox')).toEqual([{ entityId: clients[1].id }]);
});

describe('a deletion on one side', () => {
  const deleteOnServer = (store, { id }) => deleteClient(store, id);

  test.each([
    ['Phone, Server: (record deleted)', { changeOnServer: deleteOnServer }],
    ['CEP, Mine: (record deleted)', { changeOnPhone: deleteOpenClient }],
  ])("is shown instead of that side's value: %s", async (expectedLabel, changes) => {
    await renderConflict(changes);

    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  test('"Keep mine" restores a client deleted on the server', async () => {
    const { findServerClient } = await renderConflict({ changeOnServer: deleteOnServer });
    await screen.findByText(/^This was deleted on the server/);

    await pressButton('Keep mine');

    await screen.findByText('Everything is synced');
    expect(findServerClient()).toMatchObject({ deleted: false, phone: '11900000177' });
  });

  test('"Take server" restores a client deleted on the phone', async () => {
    await renderConflict({ changeOnPhone: deleteOpenClient });
    await screen.findByText(/^You deleted this/);

    await pressButton('Take server');
    await pressButton('Back');
    await openTab('Clients');

    expect(await screen.findByText('Marina Albuquerque')).toBeVisible();
  });
});

describe('a contract signed for a sale that was cancelled on the server', () => {
  test('is kept, and cannot be discarded', async () => {
    await renderSupersededContract();

    expect(await screen.findByText(/^This sale was cancelled before/)).toBeVisible();
    expect(screen.getByText(/^Vida Plena · R\$ 320,00/)).toBeVisible();
    expect(screen.queryAllByText(/^(Discard|Take server)$/)).toHaveLength(0);
  });

  test('can be submitted as a new sale', async () => {
    const { server } = await renderSupersededContract();

    await pressButton('Submit as a new sale');
    await answerDialog('Submit as a new sale');

    await screen.findByText('Everything is synced');
    expect(countServerRows(server, "sales WHERE status = 'submitted'")).toBe(1);
  });
});
