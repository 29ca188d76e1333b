import { createDateFormatters } from '@i18n/dateFormatters';
import { createTranslator } from '@i18n/translator';
import { reassignClients } from '@repositories/clients';
import { updateSaleSchedule } from '@repositories/sales';
import { listSyncItems } from '@repositories/syncItems';
import { listTeamMembers } from '@repositories/team';
import { describeChange, describeDifferences } from '@screens/Sync/syncDescriptions';

import { TODAY } from '../../../domain/test/builders';
import { addClient, addDependent, addDraft, addSignedSale } from '../../support/localRecords';
import {
  arrangePhone,
  arrangeSyncedClient,
  arrangeSyncedSale,
  changeOnOtherPhone,
  openPhone,
} from '../../support/syncScenarios';

const translator = createTranslator('en');
const { t } = translator;
const { formatDate } = createDateFormatters(translator, TODAY);
const FIRST_PAGE = { limit: 40, offset: 0 };

async function describeConflictAfterSync(store) {
  await store.syncEngine.syncNow();
  const [{ conflict }] = await listSyncItems(store, FIRST_PAGE);
  const context = { t, formatDate, members: await listTeamMembers(store) };
  return describeDifferences(context, conflict.disputedFields, conflict);
}

test('describes every item of a sale made offline', async () => {
  const { store } = await arrangePhone();
  const client = await addClient(store);
  await addDependent(store, client);
  await addSignedSale(store, client);

  const items = await listSyncItems(store, FIRST_PAGE);

  expect(items.map((item) => describeChange(t, item))).toEqual([
    'New client',
    'New dependent · Marina Albuquerque',
    'Simulation',
    'History · Draft created',
    'History · Proposal created',
    'Signed contract',
    'History · Contract signed',
  ]);
});

test("formats a sale's conflicting schedule", async () => {
  const { server, store, sale } = await arrangeSyncedSale(addDraft);
  const setSchedule = (store, schedule) => updateSaleSchedule(store, { saleId: sale.id, schedule });
  await changeOnOtherPhone(server, 'supervisor', (store) => setSchedule(store, { paymentDay: 20 }));
  await setSchedule(store, { startDate: '2027-03-01', paymentDay: 5 });

  expect(await describeConflictAfterSync(store)).toMatchObject([
    { label: 'Start date', localText: '1 March 2027', serverText: '1 February 2027' },
    { label: 'Payment day', localText: '5', serverText: '20' },
  ]);
});

test('names the reps in a conflicting reassignment', async () => {
  const { server, client } = await arrangeSyncedClient();
  const store = await openPhone(server, 'supervisor');
  await reassignClients(store, { clientIds: [client.id], ownerId: server.users.teammate.id });
  server.updateClient(client.id, { number: '7' });

  expect(await describeConflictAfterSync(store)).toMatchObject([
    { label: 'Rep', localText: 'Tiago Moura', serverText: 'Renata Campos' },
  ]);
});
