import { LIMITS } from '@soleira/domain';

import { deleteClient } from '@repositories/clients';

import { addClient, addDependent, addSignedSale } from '../../support/localRecords';
import { arrangeSyncedClient } from '../../support/syncScenarios';

test("refuses a client with another client's CPF", async () => {
  const { store, client } = await arrangeSyncedClient();

  await expect(addClient(store, { taxId: client.taxId })).rejects.toMatchObject({
    code: 'duplicate_tax_id',
  });
});

test("accepts a deleted client's CPF", async () => {
  const { store, client } = await arrangeSyncedClient();
  await deleteClient(store, client.id);

  const newClient = await addClient(store, { taxId: client.taxId });

  expect(newClient.taxId).toBe(client.taxId);
});

test('refuses an eleventh dependent', async () => {
  const { store, client } = await arrangeSyncedClient();
  for (let index = 0; index < LIMITS.dependentCount; index++) await addDependent(store, client);

  await expect(addDependent(store, client)).rejects.toMatchObject({ code: 'dependent_limit' });
});

test('refuses to delete a client whose signed sale is not synced yet', async () => {
  const { store, client } = await arrangeSyncedClient();
  await addSignedSale(store, client);

  await expect(deleteClient(store, client.id)).rejects.toMatchObject({
    code: 'client_has_signed_sale',
  });
});
