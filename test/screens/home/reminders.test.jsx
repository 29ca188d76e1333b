import { act, screen, waitFor } from '@testing-library/react-native';

import { openClient, waitForClientDetail } from '../../support/flows/clients';
import { syncNow, tapDeliveredReminder, waitForReminders } from '../../support/flows/home';
import { leaveAppFor, openSignOut } from '../../support/flows/session';
import {
  answerDialog,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {
  renderApp,
  renderSignedOutApp,
  signIn,
  terminateApp,
  unlock,
} from '../../support/renderApp';
import { getServerInstant, insertFollowUp } from '../../support/serverHistory';
import { MINUTE_MS } from '../../support/syncScenarios';

const FOLLOW_UP_DELAY_MS = 3 * MINUTE_MS;

/** Signs in on a new phone, with one follow-up that is already on the server. */
async function renderWithFollowUp(permission = 'granted') {
  const { server, services } = await renderSignedOutApp();
  const client = insertFollowUp(server, { followUpInMs: FOLLOW_UP_DELAY_MS, text: 'Private note' });
  services.notifications.setPermission(permission);
  await signIn(server.users.rep);
  await screen.findByText(client.name);
  if (permission === 'granted') await waitForReminders(services, 1);
  return { server, services, client };
}

function advanceToFollowUp({ clock }) {
  return act(async () => clock.advance(FOLLOW_UP_DELAY_MS));
}

function countClientDetailScreens() {
  return screen.queryAllByLabelText('New simulation', { includeHiddenElements: true }).length;
}

describe('scheduling', () => {
  test("a new phone schedules the reminder, with only the client's name", async () => {
    const { server, services, client } = await renderWithFollowUp();

    expect(services.notifications.getScheduled()).toEqual([
      {
        id: expect.any(String),
        clientId: client.id,
        at: getServerInstant(server, FOLLOW_UP_DELAY_MS),
        title: 'Time to follow up',
        body: 'Get in touch with Helena Prado.',
      },
    ]);
  });

  test('a sync that changes no follow-up makes no native call', async () => {
    const { server, services } = await renderWithFollowUp();
    const spies = ['getPermission', 'replaceReminders'].map((method) =>
      jest.spyOn(services.notifications, method),
    );
    server.insertSubmittedSale();

    await syncNow();
    await screen.findByText('1 sale');

    expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('a reassigned client loses the reminder', async () => {
    const { server, services, client } = await renderWithFollowUp();
    server.updateClient(client.id, { ownerId: server.users.teammate.id });

    await syncNow();

    await waitForReminders(services, 0);
  });

  test('a deleted client loses the reminder', async () => {
    const { services, client } = await renderWithFollowUp();
    await openClient(client.name);

    await pressButton('More options');
    await pressButton('Delete client');
    await answerDialog('Delete');

    await waitForReminders(services, 0);
  });

  test('nothing is scheduled while the permission is denied', async () => {
    const { services } = await renderWithFollowUp('denied');

    await syncNow();

    expect(services.notifications.getScheduled()).toEqual([]);
  });

  test("granting the permission in the phone's settings schedules it", async () => {
    const { services } = await renderWithFollowUp('denied');

    services.notifications.setPermission('granted');
    await leaveAppFor(services, 1000);

    await waitForReminders(services, 1);
  });

  test('changing the language rewrites it', async () => {
    const { services } = await renderWithFollowUp();

    await openTab('Settings');
    await pressButton(/Language/);
    await pressControl('radio', 'Português (Brasil)');

    await waitFor(() =>
      expect(services.notifications.getScheduled()).toMatchObject([{ title: 'Hora do retorno' }]),
    );
  });

  test('a failure is reported, and retried on return to the foreground', async () => {
    const { server, services } = await renderWithFollowUp();
    jest
      .spyOn(services.notifications, 'replaceReminders')
      .mockRejectedValueOnce(new Error('injected fault'));
    insertFollowUp(server, { followUpInMs: FOLLOW_UP_DELAY_MS });
    await syncNow();
    await screen.findByText(/could not schedule your reminders/);

    await leaveAppFor(services, 1000);

    await waitForReminders(services, 2);
  });
});

describe('a tap', () => {
  test('opens Client detail from the background', async () => {
    const { services } = await renderWithFollowUp();
    await act(async () => services.appState.setState('background'));
    await advanceToFollowUp(services);

    await tapDeliveredReminder(services);
    await act(async () => services.appState.setState('active'));

    expect(await waitForClientDetail()).toBeVisible();
  });

  test('that starts the locked app opens Client detail once, after unlock', async () => {
    const { services, client } = await renderWithFollowUp();
    await terminateApp(services);
    await advanceToFollowUp(services);
    await tapDeliveredReminder(services);
    await renderApp(services);
    await screen.findByLabelText(`Call ${client.name}`, { includeHiddenElements: true });
    expect(countClientDetailScreens()).toBe(0);

    await unlock();

    await waitForClientDetail();
    expect(countClientDetailScreens()).toBe(1);
  });

  test('is not repeated by the next unlock', async () => {
    const { services } = await renderWithFollowUp();
    await advanceToFollowUp(services);
    await tapDeliveredReminder(services);
    await waitForClientDetail();
    await pressButton('Back');

    await leaveAppFor(services, 6 * MINUTE_MS);
    await unlock();

    expect(await screen.findByText('Sales by status')).toBeVisible();
  });

  test('does not open a client twice', async () => {
    const { services, client } = await renderWithFollowUp();
    await openClient(client.name);
    await advanceToFollowUp(services);

    await tapDeliveredReminder(services);
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Clients' })).toBeVisible();
  });

  test('closes the sheet of the screen that it covers', async () => {
    const { services } = await renderWithFollowUp();
    await openSignOut();
    await advanceToFollowUp(services);

    await tapDeliveredReminder(services);

    await waitForClientDetail();
    expect(screen.queryAllByText('Sign out of this phone')).toHaveLength(0);
  });

  test('cancels the question of the screen that it covers', async () => {
    const { services } = await renderWithFollowUp();
    await pressButton('New client');
    await fillField('Full name', 'Érico Valadão');
    await pressButton('Back');
    await screen.findByText('Discard changes?');
    await advanceToFollowUp(services);

    await tapDeliveredReminder(services);

    await waitForClientDetail();
    expect(screen.queryAllByText('Discard changes?')).toHaveLength(0);
  });

  test("keeps an open form's input", async () => {
    const { services } = await renderWithFollowUp();
    await pressButton('New client');
    await fillField('Full name', 'Érico Valadão');
    await advanceToFollowUp(services);

    await tapDeliveredReminder(services);
    await waitForClientDetail();
    await pressButton('Back');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Érico Valadão');
  });
});
