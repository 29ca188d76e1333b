import { getCatalog } from '@repositories/catalog';

import { addClient } from '../../support/localRecords';
import { arrangeFamily } from './arrangeFamily';

test('returns the same catalogue object after an unrelated commit', async () => {
  const { store } = await arrangeFamily();
  const catalog = await getCatalog(store);

  await addClient(store);

  expect(await getCatalog(store)).toBe(catalog);
});

test('returns the same catalogue object after a sync that finds no new version', async () => {
  const { store } = await arrangeFamily();
  const catalog = await getCatalog(store);

  await store.syncEngine.syncNow();

  expect(await getCatalog(store)).toBe(catalog);
});

test('returns the new version after a download', async () => {
  const { store, changeCatalog } = await arrangeFamily();
  const { catalogVersion } = await getCatalog(store);

  await changeCatalog({ leve: { priceFactor: 2 } });

  expect((await getCatalog(store)).catalogVersion).toBe(catalogVersion + 1);
});
