import { findOpenFollowUp, listClientHistory } from '@repositories/clientDetail';
import { deleteClient, findPreviousClient } from '@repositories/clients';
import { createHistoryEntry } from '@repositories/historyEntries';

import { addClient, addProposal } from '../../support/localRecords';
import { openTestStore } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

let store;
let client;

beforeEach(async () => {
  store = await openTestStore(await startTestServer());
  client = await addClient(store);
});

function addContact(overrides) {
  return createHistoryEntry(store, { clientId: client.id, type: 'visit', ...overrides });
}

test('history is paged newest first', async () => {
  for (const text of ['first', 'second', 'third', 'fourth']) await addContact({ text });

  const page = await listClientHistory(store, { clientId: client.id, limit: 2, offset: 2 });

  expect(page.map((entry) => entry.text)).toEqual(['second', 'first']);
});

test('a status change leaves the follow-up open', async () => {
  const contact = await addContact({ followUpAt: '2027-02-01T12:00:00.000Z' });

  await addProposal(store, client);

  expect(await findOpenFollowUp(store, client.id)).toEqual(contact);
});

test('the previous client is the latest one that is not deleted', async () => {
  store.services.clock.advance(1000);
  const secondClient = await addClient(store);
  store.services.clock.advance(1000);
  await deleteClient(store, (await addClient(store)).id);

  expect(await findPreviousClient(store)).toEqual(secondClient);
});
