import { getCachedCatalog } from '@repositories/catalogCache';

import { addClient } from '../../support/localRecords';
import { arrangeFamily } from './arrangeFamily';

test('returns the same catalogue object after an unrelated commit', async () => {
  const { store } = await arrangeFamily();
  const catalog = await getCachedCatalog(store);

  await addClient(store);

  expect(await getCachedCatalog(store)).toBe(catalog);
});

test('returns the new version after a download', async () => {
  const { store, changeCatalog } = await arrangeFamily();
  const { catalogVersion } = await getCachedCatalog(store);

  await changeCatalog({ leve: { priceFactor: 2 } });

  expect((await getCachedCatalog(store)).catalogVersion).toBe(catalogVersion + 1);
});
