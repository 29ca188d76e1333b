import { addClient, addSignedSale } from '../../support/localRecords';
import { loadServerModule } from '../../support/serverModules';
import { restartPhone } from '../../support/syncScenarios';
import { openTestStore } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

const { createUser } = loadServerModule('server/src/services/users.js');

const NEW_REP = { name: 'Bruna Dias', email: 'bruna@example.com', role: 'rep', teamName: 'Norte' };

test('a rep whom the backup lacks resends a signed sale after a new invitation', async () => {
  const server = await startTestServer();
  const backup = server.createBackup();
  const store = await openTestStore(server, { user: createUser(server.context, null, NEW_REP) });
  const { id: saleId } = await addSignedSale(store, await addClient(store));
  await store.syncEngine.syncNow();
  const { proposalNo } = server.findRecord('sale', saleId);
  await store.close();
  server.restoreBackup(backup);
  const user = createUser(server.context, null, NEW_REP);
  const reopenedStore = await restartPhone(server, { user, services: store.services });

  await reopenedStore.syncEngine.syncNow();

  expect(server.findRecord('sale', saleId)).toMatchObject({ status: 'submitted', proposalNo });
});
