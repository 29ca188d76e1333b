import { screen, waitFor } from '@testing-library/react-native';

import { openSignOut, signOut } from '../../support/flows/session';
import { answerDialog, pressButton } from '../../support/interactions';
import { addClient, addSignedSale } from '../../support/localRecords';
import { renderSignedInApp, unlock } from '../../support/renderApp';
import { renderLockedAppWithWork } from './arrangements';

test('revokes the token on the server', async () => {
  const { server } = await renderSignedInApp();
  const listSessions = () => server.context.database.prepare('SELECT * FROM sessions').all();

  await signOut();

  await waitFor(() => expect(listSessions()).toHaveLength(0));
});

describe('with an unsynced signed contract', () => {
  let app;

  beforeEach(async () => {
    app = await renderLockedAppWithWork(async (store) =>
      addSignedSale(store, await addClient(store, { name: 'Adriana Furtado' })),
    );
    await unlock();
    await openSignOut();
  });

  test("names the contract's holder and offers no plain sign-out", async () => {
    expect(await screen.findByText('Adriana Furtado')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Sign out of this phone' })).toHaveLength(0);
  });

  test('keeps the contract when the loss is not confirmed', async () => {
    await pressButton('Sign out without syncing');
    await screen.findByText(/This includes 1 signed contract/);

    await answerDialog('Cancel');

    expect(app.selectRows("SELECT 1 FROM outbox WHERE kind = 'sign'")).toHaveLength(1);
  });

  test('deletes the data, even offline, when the loss is confirmed', async () => {
    await pressButton('Sign out without syncing');

    await answerDialog('Delete and sign out');

    await screen.findByLabelText('Password');
    expect(app.services.sqlite.listDatabaseNames()).toEqual([]);
  });

  test('syncing first delivers the contract and unblocks the sign-out', async () => {
    app.server.setMode('normal');

    await pressButton('Sync now');

    await screen.findByRole('button', { name: 'Sign out of this phone' });
    expect(app.server.findRecord('sale', app.work.id).status).toBe('submitted');
  });
});
