import { screen, waitFor } from '@testing-library/react-native';

import { answerDialog, pressButton, pressText } from '../../support/interactions';
import { addClient, addProposal } from '../../support/localRecords';
import { renderSignedInApp } from '../../support/renderApp';
import { startServerWithSale, syncApp } from '../../support/saleScenarios';
import { getServerInstant, insertContact } from '../../support/serverHistory';
import { changeOnOtherPhone, DAY_MS } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

/** Renata sold to Helena this month, and Tiago sold twice to Bruno last month. */
async function renderSupervisor() {
  const server = await startTestServer();
  const { teammate, supervisor } = server.users;
  const client = server.insertClient({ name: 'Helena Prado' });
  insertContact(server, client);
  server.insertSubmittedSale({ client });
  const earlierSale = {
    client: server.insertClient({ name: 'Bruno Siqueira' }, teammate),
    signedAt: getServerInstant(server, -30 * DAY_MS),
  };
  server.insertSubmittedSale(earlierSale, teammate);
  server.insertSubmittedSale(earlierSale, teammate);
  return { client, ...(await renderSignedInApp({ server, user: supervisor })) };
}

async function openMember(name) {
  await pressText('My team');
  await pressText(name);
}

test('a supervisor who becomes a rep leaves the Team view', async () => {
  const app = await renderSupervisor();
  await openMember('Tiago Moura');
  app.server.context.database
    .prepare("UPDATE users SET role = 'rep' WHERE id = ?")
    .run(app.user.id);

  await syncApp(app);

  expect(await screen.findByText('Closed this month')).toBeOnTheScreen();
});

test('a rep has no Team view', async () => {
  await renderSignedInApp();

  await screen.findByText('Sales by status');

  expect(screen.queryAllByText('My team')).toHaveLength(0);
});

test("shows each rep's figures for the month", async () => {
  await renderSupervisor();

  await pressText('My team');

  expect(await screen.findByRole('button', { name: /Renata Campos/ })).toHaveTextContent(
    /R\$ 220,00.*1Contact.*0Proposals.*1Sale.*1Life/,
  );
  expect(screen.getByLabelText('Sales over 6 months: 0, 0, 0, 0, 2, 1')).toBeVisible();
});

test('switches to the previous month', async () => {
  await renderSupervisor();
  await pressText('My team');

  await pressButton('Previous month');

  expect(await screen.findByText('R$ 440,00 a month · 2 lives')).toBeVisible();
  expect(screen.getByText('December 2026')).toBeVisible();
});

test("downloads the members' last sync times when it opens", async () => {
  const server = await startTestServer();
  await renderSignedInApp({ server, user: server.users.supervisor });
  await changeOnOtherPhone(server, 'rep', addClient);

  await pressText('My team');

  expect(await screen.findByText(/^Last sync: Today/)).toBeVisible();
  expect(screen.getByText('Has never synced')).toBeVisible();
});

test('lists a proposal that has been idle for over 7 days', async () => {
  const { server } = await startServerWithSale(addProposal);
  server.context.clock.advance(9 * DAY_MS);
  await renderSignedInApp({ server, user: server.users.supervisor });
  await pressText('My team');

  await pressText('1 idle proposal');

  expect(await screen.findByText(/Renata Campos · Idle for 9 days/)).toBeVisible();
});

test.each(['See clients', 'See sales'])('"%s" lists only those of the rep', async (label) => {
  await renderSupervisor();
  await openMember('Renata Campos');

  await pressText(label);

  expect(await screen.findByText('Helena Prado')).toBeVisible();
  expect(screen.queryAllByText('Bruno Siqueira')).toHaveLength(0);
});

test("reassigns all of a rep's clients offline, and sends that on reconnect", async () => {
  const { server, client, setOnline } = await renderSupervisor();
  await setOnline(false);
  await openMember('Renata Campos');

  await pressButton('Reassign all clients');
  await pressButton('Tiago Moura');
  await answerDialog('Reassign');
  await screen.findByText('No clients');
  await setOnline(true);

  await waitFor(() =>
    expect(server.findRecord('client', client.id).ownerId).toBe(server.users.teammate.id),
  );
});
