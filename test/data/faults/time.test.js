import { updateClient } from '@repositories/clients';
import { findRecord } from '@repositories/records';

import { registerCleanup } from '../../support/cleanup';
import { addClient, addSimulation } from '../../support/localRecords';
import {
  arrangeSubmittedSale,
  arrangeSyncedClient,
  DAY_MS,
  editClient,
  MINUTE_MS,
  openPhone,
} from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

// Jest gives each test file a copy of `process.env`, and only the real one changes the time zone.
const { env: environment } = process.getBuiltinModule('node:process');

function setTimeZone(timeZone) {
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  registerCleanup(() => {
    if (previousTimeZone === undefined) delete environment.TZ;
    else environment.TZ = previousTimeZone;
  });
}

describe("when the phone's clock is a day ahead and then set back", () => {
  test('edits keep their order', async () => {
    const { server, store, client } = await arrangeSyncedClient();
    store.services.clock.shiftDate(DAY_MS);
    await editClient(store, client, { notes: 'First' });
    store.services.clock.shiftDate(-DAY_MS);
    await editClient(store, client, { notes: 'Second' });

    await store.syncEngine.syncIfOnline();

    expect(server.findRecord('client', client.id)).toMatchObject({ notes: 'Second', version: 3 });
  });

  test('no approval is missed', async () => {
    const { server, store, sale } = await arrangeSubmittedSale();
    store.services.clock.shiftDate(DAY_MS);
    await store.syncEngine.syncIfOnline();
    server.decideSale({ saleId: sale.id, decision: 'approve' });
    store.services.clock.shiftDate(-DAY_MS);

    await store.syncEngine.syncIfOnline();

    expect(await findRecord(store, 'sale', sale.id)).toMatchObject({ status: 'approved' });
  });
});

test.each([
  ['2008-01-20', 15000],
  ['2008-01-21', 10000],
])(
  'birth date %s keeps its price of %i from São Paulo to Auckland and back',
  async (birthDate, totalCents) => {
    const server = await startTestServer();
    // 06:00 UTC on 20 January 2027, which is the local date in both cities.
    server.context.clock.advance(15 * 60 * MINUTE_MS);
    const [repStore, supervisorStore] = [
      await openPhone(server),
      await openPhone(server, 'supervisor'),
    ];
    setTimeZone('America/Sao_Paulo');
    const { id } = await addClient(repStore, { birthDate });
    await repStore.syncEngine.syncNow();
    async function editAndPrice(store, timeZone) {
      setTimeZone(timeZone);
      await store.syncEngine.syncNow();
      const client = await findRecord(store, 'client', id);
      await updateClient(store, {
        clientId: id,
        initialValues: client,
        values: { ...client, notes: timeZone },
      });
      const { totals } = await addSimulation(store, client);
      await store.syncEngine.syncNow();
      const localHour = store.services.clock.getNow().getHours();
      return { localHour, birthDate: client.birthDate, totalCents: totals['vida-plena'] };
    }

    const inAuckland = await editAndPrice(supervisorStore, 'Pacific/Auckland');
    const inSaoPaulo = await editAndPrice(repStore, 'America/Sao_Paulo');

    expect(inAuckland).toEqual({ localHour: 19, birthDate, totalCents });
    expect(inSaoPaulo).toEqual({ localHour: 3, birthDate, totalCents });
  },
);
