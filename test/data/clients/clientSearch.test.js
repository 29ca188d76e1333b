import { deleteClient } from '@repositories/clients';
import { countClients, listClientCities, searchClients } from '@repositories/clientSearch';
import { deleteDependent } from '@repositories/dependents';

import { addClient, addDependent, addDraft, addSignedSale } from '../../support/localRecords';
import { openTestStore } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

const FIRST_PAGE = { limit: 40, offset: 0 };

let store;

beforeEach(async () => {
  store = await openTestStore(await startTestServer());
});

async function listNames(query) {
  const rows = await searchClients(store, { ...FIRST_PAGE, ...query });
  return rows.map((row) => row.name);
}

test.each(['silva joao', 'JOÃO', '529.982.247-25', '+55 (11) 98888-7777', 'ipes', 'vila arens'])(
  '"%s" finds only the matching client',
  async (searchText) => {
    await addClient(store, {
      name: 'João da Silva',
      taxId: '52998224725',
      phone: '11988887777',
      street: 'Rua dos Ipês',
      district: 'Vila Arens',
    });
    await addClient(store);

    expect(await listNames({ searchText })).toEqual(['João da Silva']);
  },
);

test.each(['%', '_', "' OR 1=1"])('"%s" is searched as text', async (searchText) => {
  await addClient(store);

  expect(await listNames({ searchText })).toEqual([]);
});

test('pages sort an accented name by its base letter', async () => {
  for (const name of ['Fábio', 'Érico', 'eduardo', 'Davi']) await addClient(store, { name });

  expect(await listNames({ limit: 2, offset: 1 })).toEqual(['eduardo', 'Érico']);
});

test('a deleted client is neither listed nor counted', async () => {
  await deleteClient(store, (await addClient(store)).id);

  expect(await listNames()).toEqual([]);
  expect(await countClients(store, {})).toBe(0);
});

test('a row does not count removed dependents', async () => {
  const client = await addClient(store);
  await addDependent(store, client);
  await deleteDependent(store, (await addDependent(store, client)).id);

  expect(await searchClients(store, FIRST_PAGE)).toMatchObject([{ dependentCount: 1 }]);
});

test('a row has the status of the newest sale', async () => {
  const client = await addClient(store);
  await addDraft(store, client);
  await addSignedSale(store, client);

  expect(await searchClients(store, FIRST_PAGE)).toMatchObject([{ latestSaleStatus: 'signed' }]);
});

test('spellings that differ by case or accent are one city', async () => {
  for (const city of ['JUNDIAI', 'jundiaí', 'Jundiai', 'Jundiaí', 'Campinas'])
    await addClient(store, { city });

  expect(await listClientCities(store)).toMatchObject([
    { name: 'Jundiaí', clientCount: 4 },
    { name: 'Campinas', clientCount: 1 },
  ]);
});

test('the city filter matches every spelling', async () => {
  await addClient(store, { name: 'Ana', city: 'JUNDIAI' });
  await addClient(store, { name: 'Bia', city: 'Jundiaí' });
  await addClient(store, { name: 'Caio', city: 'Campinas' });
  const [city] = await listClientCities(store);

  expect(await listNames({ citySpellings: city.spellings })).toEqual(['Ana', 'Bia']);
});
