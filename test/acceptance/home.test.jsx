import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  logContact,
  openClient,
  registerClient,
  saveForm,
  waitForClientDetail,
} from '../support/flows/clients';
import { openSyncCenter, tapDeliveredReminder, waitForReminders } from '../support/flows/home';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderSignedInApp } from '../support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../support/syncScenarios';
import { startTestServer } from '../support/testServer';

const STATUS_LABELS = [
  'Draft',
  'Proposal',
  'Signed',
  'Submitted',
  'Approved',
  'Rejected',
  'Cancelled',
];
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS];

test('acceptance 1: a fresh install shows zero counts and an empty client list', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('0 sales')).toBeVisible();
  expect(await screen.findByText('0 pending')).toBeVisible();
  for (const label of STATUS_LABELS) expect(screen.getByLabelText(`${label}: 0`)).toBeVisible();

  await openTab('Clients');

  expect(await screen.findByText('No clients yet — add your first')).toBeVisible();
});

test('acceptance 9: a client edited on both sides is a conflict, and "Take server" updates it', async () => {
  const server = await startTestServer();
  const client = server.insertClient();
  const { setOnline, selectRows } = await renderSignedInApp({ server });
  await setOnline(false);
  await openClient(client.name);
  await pressButton('Edit');
  await fillField('Phone', '11900000177');
  await saveForm();
  await pressButton('Back');
  server.updateClient(client.id, { phone: '11900000123' });

  await setOnline(true);
  await openSyncCenter();

  expect(await screen.findByLabelText('Phone, Mine: (11) 90000-0177')).toBeVisible();
  expect(screen.getByLabelText('Phone, Server: (11) 90000-0123')).toBeVisible();

  await pressButton('Take server');

  expect(await screen.findByText('Everything is synced')).toBeVisible();
  expect(selectRows('SELECT phone FROM clients')).toEqual([{ phone: '11900000123' }]);
});

test('acceptance 10: an item is marked failed after 5 attempts, and Retry resends it', async () => {
  const { server, services, selectRows } = await renderSignedInApp();
  server.setMode('offline');
  await registerClient({ name: 'Érico Valadão' });
  await pressButton('Back');
  await openSyncCenter();

  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await waitFor(() =>
      expect(selectRows('SELECT attempts FROM outbox')).toEqual([{ attempts: index + 1 }]),
    );
    await screen.findByText('Sync failed');
    await act(async () => services.clock.advance(delayMs));
  }

  expect(await screen.findByText(/^Not sent after 5 attempts/)).toBeVisible();

  server.setMode('normal');
  await pressButton('Retry');

  expect(await screen.findByText('Everything is synced')).toBeVisible();
  const [{ id }] = selectRows('SELECT id FROM clients');
  expect(server.findRecord('client', id).name).toBe('Érico Valadão');
});

test('acceptance 12: a follow-up in 1 minute shows a notification that opens Client detail', async () => {
  const server = await startTestServer();
  const client = server.insertClient();
  const { services } = await renderSignedInApp({ server });
  await openClient(client.name);
  const now = startOfMinute(addMinutes(services.clock.getNow(), 1));
  services.clock.setNow(now);
  await logContact({ outcome: 'Call back', followUpAt: addMinutes(now, 1) });
  await waitForReminders(services, 1);
  await pressButton('Back');

  await act(async () => services.clock.advance(MINUTE_MS));

  expect(services.notifications.getDelivered()).toMatchObject([{ clientId: client.id }]);

  await tapDeliveredReminder(services);

  await waitForClientDetail();
  expect(screen.getByRole('heading', { name: client.name })).toBeVisible();
});
