import { getCatalog, getCatalogSummary, saveCatalog } from '@repositories/catalog';
import { findSaleDocument } from '@repositories/saleDocuments';

import { buildCatalog, buildPlan, SIGNATURE_PNG_BASE64 } from '../../../domain/test/builders';
import { addClient } from '../../support/localRecords';
import { runDuringRequest } from '../../support/serverFaults';
import {
  arrangePhone,
  arrangeSubmittedSale,
  DAY_MS,
  openPhone,
  syncWithFault,
} from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

describe('the catalogue', () => {
  test('is replaced by a newer version', async () => {
    const { server, store } = await arrangePhone();
    const catalog = server.publishCatalog(
      buildCatalog({ plans: [buildPlan({ name: 'Renamed' })] }),
    );

    await store.syncEngine.syncNow();

    expect(await getCatalog(store)).toEqual(catalog);
  });

  test('counts as fresh when the server confirms its version', async () => {
    const { store } = await arrangePhone();
    const { clock } = store.services;
    clock.advance(DAY_MS);

    await store.syncEngine.syncNow();

    expect((await getCatalogSummary(store)).checkedAt).toBe(clock.getNow().toISOString());
  });

  test('is downloaded again by a forced refresh', async () => {
    const { server, store } = await arrangePhone();
    await saveCatalog(store, { ...server.catalog, priceBands: [] });

    await store.syncEngine.forceCatalogRefresh();

    expect(await getCatalog(store)).toEqual(server.catalog);
  });
});

describe('document prefetch', () => {
  function insertSaleSignedDaysAgo(server, dayCount) {
    const signedAt = new Date(server.context.clock.getNow() - dayCount * DAY_MS).toISOString();
    return server.insertSubmittedSale({ signedAt });
  }

  async function hasDocument(store, sale) {
    return (await findSaleDocument(store, sale.contentHash))?.signature === SIGNATURE_PNG_BASE64;
  }

  test.each([
    ['includes', 'rep', 400],
    ['includes', 'supervisor', 90],
    ['excludes', 'supervisor', 91],
  ])('%s, for a %s, a sale signed %i days ago', async (expectation, userName, dayCount) => {
    const server = await startTestServer();
    const sale = insertSaleSignedDaysAgo(server, dayCount);

    const store = await openPhone(server, userName);

    expect(await hasDocument(store, sale)).toBe(expectation === 'includes');
  });

  test('skips a contract that was signed on this phone', async () => {
    const { server } = await arrangeSubmittedSale();

    expect(server.requestLog.filter((request) => request.endsWith('/document'))).toEqual([]);
  });

  test('continues past a sale that left the scope after the pull', async () => {
    const { server, store } = await arrangePhone();
    const removedSale = insertSaleSignedDaysAgo(server, 1);
    const sale = insertSaleSignedDaysAgo(server, 2);
    const reassignClient = () =>
      server.updateClient(removedSale.clientId, { ownerId: server.users.teammate.id });

    const { errorCode } = await syncWithFault(
      server,
      store,
      runDuringRequest('/catalog', reassignClient),
    );

    expect(errorCode).toBeNull();
    expect(await hasDocument(store, sale)).toBe(true);
  });

  test('lets a waiting push go first, then resumes', async () => {
    const { server, store } = await arrangePhone();
    const sales = [1, 2].map((dayCount) => insertSaleSignedDaysAgo(server, dayCount));
    let nextRun;
    server.setMode(
      runDuringRequest('/sales', async () => {
        await addClient(store);
        nextRun = store.syncEngine.syncIfOnline();
      }),
    );

    await store.syncEngine.syncNow();
    await nextRun;

    expect(server.requestLog.filter((request) => /sales|sync/.test(request))).toEqual([
      `GET /sales/${sales[0].id}/document`,
      'POST /sync',
      `GET /sales/${sales[1].id}/document`,
    ]);
  });
});
