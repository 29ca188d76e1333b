import { getContractDelivery } from '@repositories/saleDetails';
import { cancelSale } from '@repositories/sales';

import { signProposal } from '../../support/localRecords';
import { arrangeSyncedSale, changeOnOtherPhone } from '../../support/syncScenarios';

test('an unsent contract is pending and has no number', async () => {
  const { store, sale } = await arrangeSyncedSale();

  await signProposal(store, sale);

  expect(await getContractDelivery(store, sale.id)).toMatchObject({
    deliveryState: 'pending',
    sale: { proposalNo: null },
  });
});

test('reports the number even when the client has left the phone', async () => {
  const { server, store, client, sale } = await arrangeSyncedSale();
  server.updateClient(client.id, { ownerId: server.users.teammate.id });
  await signProposal(store, sale);

  await store.syncEngine.syncNow();

  expect(await getContractDelivery(store, sale.id)).toMatchObject({
    deliveryState: 'acknowledged',
    sale: { proposalNo: server.findRecord('sale', sale.id).proposalNo },
  });
});

test('reports a conflict when the sale was cancelled elsewhere', async () => {
  const { server, store, sale } = await arrangeSyncedSale();
  await changeOnOtherPhone(server, 'supervisor', (other) => cancelSale(other, sale.id));
  await signProposal(store, sale);

  await store.syncEngine.syncNow();

  expect(await getContractDelivery(store, sale.id)).toMatchObject({ deliveryState: 'conflict' });
});
