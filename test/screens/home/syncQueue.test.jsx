import { act, screen } from '@testing-library/react-native';

import { buildCatalog, buildPlan } from '../../../domain/test/builders';
import {
  addDependent,
  logContact,
  openClient,
  registerClient,
  saveForm,
} from '../../support/flows/clients';
import { openSyncCenter, syncNow } from '../../support/flows/home';
import { answerDialog, fillField, pressButton } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { startTestServer } from '../../support/testServer';

/** Makes `changeRecords`' changes, which end on Client detail, with the server in `mode`. */
async function renderSyncCenter(
  mode,
  changeRecords = () => registerClient({ name: 'Érico Valadão' }),
) {
  const server = await startTestServer();
  const client = server.insertClient({ name: 'Helena Prado', taxId: '11144477735' });
  const app = await renderSignedInApp({ server });
  await app.setOnline(false);
  await changeRecords({ server, client });
  await pressButton('Back');
  await openSyncCenter();
  server.setMode(mode);
  await act(async () => app.services.network.setConnected(mode !== 'offline'));
  return app;
}

async function logVisit({ client }) {
  await openClient(client.name);
  await logContact();
}

describe('the queue', () => {
  test("describes an item in the user's words", async () => {
    await renderSyncCenter('offline', logVisit);

    expect(await screen.findByText('Visit · Interested')).toBeVisible();
    expect(screen.getByText('Helena Prado')).toBeVisible();
    expect(screen.getByText('Waiting for a connection')).toBeVisible();
    expect(screen.getByLabelText('Queued: 1')).toBeVisible();
  });

  test('counts down to the next try', async () => {
    const { services } = await renderSyncCenter('failing', logVisit);
    await screen.findByText(/^Next try in \d+ s$/);
    await syncNow();
    await screen.findByText('Next try in 2 min');

    await act(async () => services.clock.advance(65_000));

    expect(await screen.findByText(/^Next try in \d+ s$/)).toBeVisible();
  });
});

describe('refused items', () => {
  test('show the reason', async () => {
    await renderSyncCenter('refusing', logVisit);

    await screen.findByLabelText('Failed: 1');

    expect(await screen.findByText('The server refused this request.')).toBeVisible();
  });

  test('call attention on Home', async () => {
    await renderSyncCenter('refusing', logVisit);

    await pressButton('Back');

    expect(await screen.findByText('1 to review')).toBeVisible();
  });

  test('"Retry all" sends every one', async () => {
    const { server } = await renderSyncCenter('refusing', async (scenario) => {
      await logVisit(scenario);
      await logContact({ type: 'Call' });
    });
    await screen.findByLabelText('Failed: 2');
    server.setMode('normal');

    await pressButton('Retry all');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  test('"Fix" opens the form, and saving sends the corrected record', async () => {
    const { server, selectRows } = await renderSyncCenter('refusing');

    await pressButton('Fix');
    server.setMode('normal');
    await fillField('Number', '77');
    await saveForm();

    await screen.findByText('Everything is synced');
    const [{ id }] = selectRows("SELECT id FROM clients WHERE name = 'Érico Valadão'");
    expect(server.findRecord('client', id).number).toBe('77');
  });

  test('"Discard" deletes a new client with the records that its confirmation names', async () => {
    const { selectRows } = await renderSyncCenter('refusing', async () => {
      await registerClient();
      await addDependent();
    });

    await pressButton('Discard');
    await screen.findByText(/Deleted with it: 1 dependent\.$/);
    await answerDialog('Discard');

    await screen.findByLabelText('Failed: 0');
    expect(selectRows('SELECT name FROM clients UNION SELECT name FROM dependents')).toEqual([
      { name: 'Helena Prado' },
    ]);
  });

  test('cancelling the confirmation keeps the item', async () => {
    const { selectRows } = await renderSyncCenter('refusing', logVisit);

    await pressButton('Discard');
    await answerDialog('Cancel');

    expect(selectRows('SELECT state FROM outbox')).toEqual([{ state: 'refused' }]);
  });

  test('an edit of a client that has left the phone says so', async () => {
    await renderSyncCenter('normal', async ({ server, client }) => {
      await openClient(client.name);
      await pressButton('Edit');
      await fillField('Number', '77');
      await saveForm();
      server.updateClient(client.id, { ownerId: server.users.teammate.id });
    });

    expect(await screen.findByText('Client no longer on this phone')).toBeVisible();
    expect(screen.getByText('This client now belongs to someone else.')).toBeVisible();
  });
});

describe('the catalogue card', () => {
  test('"Refresh" downloads the catalogue', async () => {
    const { server } = await renderSignedInApp();
    await openSyncCenter();
    server.publishCatalog(
      buildCatalog({ plans: [buildPlan(), buildPlan({ id: 'senior', name: 'Sênior' })] }),
    );

    await pressButton('Refresh');

    expect(await screen.findByText(/^2 plans/)).toBeVisible();
  });

  test('a failed refresh says why', async () => {
    const { setOnline } = await renderSignedInApp();
    await openSyncCenter();
    await setOnline(false);

    await pressButton('Refresh');

    expect(await screen.findByText(/^The server could not be reached/)).toBeOnTheScreen();
  });
});
