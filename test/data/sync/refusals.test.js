import { deleteClient } from '@repositories/clients';
import { findRecord } from '@repositories/records';
import { discardChanges } from '@repositories/syncResolution';

import { buildBirthDate } from '../../../domain/test/builders';
import { addClient, addDependent, addProposal, addSignedSale } from '../../support/localRecords';
import {
  arrangePhone,
  arrangeSyncedClient,
  countRecords,
  DAY_MS,
  editClient,
  exhaustAttempts,
  listOperations,
  restartPhone,
} from '../../support/syncScenarios';

/** The holder is 18 on the phone, whose date is a year ahead, and 17 on the server. */
async function arrangeRefusedCreate(addRecords = () => {}) {
  const { server, store } = await arrangePhone();
  store.services.clock.shiftDate(365 * DAY_MS);
  const client = await addClient(store, { birthDate: buildBirthDate(17) });
  const record = await addRecords(store, client);
  await store.syncEngine.syncNow();
  return { server, store, client, record };
}

describe('correcting', () => {
  test('replaces the refused operation with one that has a new id', async () => {
    const { store, client } = await arrangeRefusedCreate();
    const [refusedOperation] = await listOperations(store);
    const birthDate = buildBirthDate(27);

    await editClient(store, client, { birthDate });

    const operations = await listOperations(store);
    const payload = { ...refusedOperation.payload, birthDate };
    expect(operations).toMatchObject([{ kind: 'create', state: 'pending', payload }]);
    expect(operations[0].id).not.toBe(refusedOperation.id);
  });

  test('releases the signed sale that waited for the client', async () => {
    const { server, store, client, record: sale } = await arrangeRefusedCreate(addSignedSale);

    await editClient(store, client, { birthDate: buildBirthDate(18) });
    await store.syncEngine.syncIfOnline();

    expect(server.findRecord('sale', sale.id).status).toBe('submitted');
    expect(await listOperations(store)).toEqual([]);
  });

  test('by deleting a client that the server never accepted leaves nothing to send', async () => {
    const { store, client } = await arrangeRefusedCreate(addDependent);

    await deleteClient(store, client.id);

    expect(await listOperations(store)).toEqual([]);
  });
});

test('retries on app start the refused create that a signed sale waits for', async () => {
  const { server, store, record: sale } = await arrangeRefusedCreate(addSignedSale);
  server.context.clock.advance(365 * DAY_MS);

  await (await restartPhone(server, store)).syncEngine.start();

  expect(server.findRecord('sale', sale.id).status).toBe('submitted');
});

describe('discarding', () => {
  test("a refused delete restores the server's copy", async () => {
    const { server, store, client } = await arrangeSyncedClient();
    server.insertSubmittedSale({ client });
    await deleteClient(store, client.id);
    await store.syncEngine.syncNow();

    await discardChanges(store, client.id);

    expect(await findRecord(store, 'client', client.id)).toEqual(
      server.findRecord('client', client.id),
    );
  });

  test('a failed update restores the row without a connection', async () => {
    const { server, store, client } = await arrangeSyncedClient();
    await editClient(store, client, { notes: 'Mine' });
    await exhaustAttempts(server, store);

    await discardChanges(store, client.id);

    expect(await findRecord(store, 'client', client.id)).toEqual(
      server.findRecord('client', client.id),
    );
  });

  test("a client's create removes the client and its records", async () => {
    const { store, client } = await arrangeRefusedCreate(addProposal);

    await discardChanges(store, client.id);

    expect(await listOperations(store)).toEqual([]);
    expect(await countRecords(store)).toBe(0);
  });

  test("a client's create is refused while a signed sale needs it", async () => {
    const { store, client } = await arrangeRefusedCreate(addSignedSale);
    const operations = await listOperations(store);

    const discard = discardChanges(store, client.id);

    await expect(discard).rejects.toMatchObject({ code: 'signed_sale_protected' });
    expect(await listOperations(store)).toEqual(operations);
  });

  test('a pending operation is refused, because it may be in flight', async () => {
    const { store } = await arrangePhone();
    const client = await addClient(store);

    const discard = discardChanges(store, client.id);

    await expect(discard).rejects.toMatchObject({ code: 'sync_in_progress' });
  });
});
