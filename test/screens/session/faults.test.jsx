import { act, screen, waitFor } from '@testing-library/react-native';

import { getDatabaseName } from '@services/userStore';

import { createFakeServices } from '../../fakes/createFakeServices';
import { openSignOut, signOut } from '../../support/flows/session';
import { openTab, pressButton } from '../../support/interactions';
import { addClient } from '../../support/localRecords';
import {
  coldStartApp,
  renderSignedInApp,
  restartApp,
  signIn,
  unlock,
} from '../../support/renderApp';
import { DAY_MS, MINUTE_MS } from '../../support/syncScenarios';
import { revokeAllSessions } from '../../support/testSession';
import { renderLockedAppWithWork } from './arrangements';

describe('user A gets a 401 with queued operations', () => {
  let app;

  beforeEach(async () => {
    app = await renderLockedAppWithWork(addClient);
    await unlock();
    revokeAllSessions(app.server);
    await app.setOnline(true);
    await screen.findByText('Your session has ended');
  });

  test('Sign-in says that the work is kept', () => {
    expect(screen.getByText(/1 unsynced item is safe on this phone/)).toBeOnTheScreen();
  });

  test('user B neither sees nor sends them', async () => {
    app.server.requestLog.length = 0;

    await signIn(app.server.users.teammate);
    await waitFor(() => expect(app.server.requestLog).toContain('GET /catalog'));
    await openTab('Clients');

    expect(await screen.findByText('No clients yet — add your first')).toBeOnTheScreen();
    expect(app.server.requestLog).not.toContain('POST /sync');
  });

  test('they sync when A returns after B', async () => {
    await signIn(app.server.users.teammate);
    await signOut();

    await signIn(app.user);

    await waitFor(() =>
      expect(app.server.findRecord('client', app.work.id)).toMatchObject({ ownerId: app.user.id }),
    );
  });
});

/** Holds a response after it has left the network, where aborting the request cannot drop it. */
function createHoldingAdapter() {
  const { httpAdapter: sendRequest } = createFakeServices();
  const control = {
    heldUrl: null,
    releaseResponse: null,
    async httpAdapter(request) {
      const response = await sendRequest(request);
      if (request.url === control.heldUrl) {
        await new Promise((resolve) => (control.releaseResponse = resolve));
      }
      return response;
    },
  };
  return control;
}

test("a pull's response that arrives after sign-out stores nothing", async () => {
  const control = createHoldingAdapter();
  const { server, services } = await renderSignedInApp({
    services: { httpAdapter: control.httpAdapter },
  });
  server.insertSubmittedSale();
  control.heldUrl = '/changes';
  await act(async () => services.clock.advance(15 * MINUTE_MS));
  await waitFor(() => expect(control.releaseResponse).not.toBeNull());
  await signOut();

  await act(async () => control.releaseResponse());

  expect(services.sqlite.listDatabaseNames()).toEqual([]);
  expect(services.secureStore.listKeys()).toEqual([]);
  expect(services.files.listUris()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('"Sync now" with no network on day 6 leaves the session usable', async () => {
  const { services } = await renderLockedAppWithWork(addClient);
  await unlock();
  await act(async () => services.clock.advance(6 * DAY_MS));
  await openSignOut();

  await pressButton('Sync now');
  await screen.findByText(/could not be reached/);
  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('day 7 asks for a sign-in and says that the work is kept', async () => {
  const { services, user } = await renderLockedAppWithWork(addClient);
  await unlock();

  await act(async () => services.clock.advance(7 * DAY_MS));

  expect(await screen.findByText('7 days without syncing')).toBeOnTheScreen();
  expect(screen.getByText(/1 unsynced item is safe on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

test('a database from a newer release asks for an update and is kept', async () => {
  const { services, user } = await renderSignedInApp();
  services.sqlite.getRawDatabase(getDatabaseName(user.id)).pragma('user_version = 999');

  await coldStartApp(services);

  expect(await screen.findByText('Update Soleira to continue')).toBeOnTheScreen();
  expect(services.sqlite.listDatabaseNames()).toHaveLength(1);
});

describe('a database that fails to open', () => {
  let app;

  beforeEach(async () => {
    app = await renderLockedAppWithWork(addClient);
    await unlock();
    jest.spyOn(app.services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
    await coldStartApp(app.services);
    await screen.findByText('Your data could not be opened');
  });

  test('opens with its work after "Try again"', async () => {
    await pressButton('Try again');
    await unlock();

    expect(app.selectRows('SELECT entityId FROM outbox')).toEqual([{ entityId: app.work.id }]);
  });

  test('is kept when the user returns to Sign-in', async () => {
    await pressButton('Back to sign-in');

    await screen.findByLabelText('Password');
    expect(app.services.sqlite.listDatabaseNames()).toHaveLength(1);
  });
});
