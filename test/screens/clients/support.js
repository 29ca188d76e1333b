import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { openClient } from '../../support/flows/clients';
import { renderSignedInApp } from '../../support/renderApp';
import { startTestServer } from '../../support/testServer';

/** Signs in and opens a client. `arrangeServer(server, client)` runs before the first sync. */
export async function renderClientDetail({
  clientFields,
  arrangeServer,
  role = 'rep',
  services,
} = {}) {
  const server = await startTestServer();
  const client = server.insertClient(clientFields);
  arrangeServer?.(server, client);
  const app = await renderSignedInApp({ server, user: server.users[role], services });
  await openClient(client.name);
  return { ...app, client };
}

export function insertContact(server, client, overrides) {
  return server.insertRecord('historyEntry', {
    id: randomUUID(),
    clientId: client.id,
    type: 'visit',
    outcome: 'interested',
    text: '',
    at: '2027-01-10T13:00:00.000Z',
    ...overrides,
  });
}

export async function setAppStates(services, ...states) {
  for (const state of states) await act(async () => services.appState.setState(state));
}

/** Changes the client on the server and waits until the phone has pulled the change. */
export async function pullClientChange({ server, client, setOnline, selectRows }, changes) {
  await setOnline(false);
  server.updateClient(client.id, changes);
  await setOnline(true);
  await waitFor(() => expect(selectRows('SELECT * FROM clients')).toMatchObject([changes]));
}

export async function getFieldText(label) {
  return (await screen.findByLabelText(label)).props.value;
}
