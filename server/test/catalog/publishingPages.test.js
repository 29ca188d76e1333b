import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getCurrentCatalog } from '../../src/repositories/catalogVersions.js';
import { createBrowser, openBackOffice } from '../admin/browser.js';
import { PASSWORD } from '../support/createTestContext.js';
import {
  buildCsv,
  buildRow,
  editFlatPrice,
  editPlan,
  getDraftCatalog,
  listPrices,
  PLAN_ID,
  publishRows,
  REGION_CODE,
} from './fixtures.js';
import { openAndSubmit, submitForm } from './forms.js';

const IMPORT_URL = '/admin/catalog/import';
const REVIEW_URL = '/admin/catalog/review';

function uploadRows(browser, rows, fields) {
  return browser.upload(IMPORT_URL, { content: buildCsv(rows), fileName: 'prices.csv' }, fields);
}

async function fetchCatalogAs({ agent }, { email }) {
  const { body: session } = await agent.post('/auth/login').send({ email, password: PASSWORD });
  const response = await agent.get('/catalog').auth(session.token, { type: 'bearer' }).expect(200);
  return response.body;
}

describe('the import page', () => {
  test('counts what the file added, changed and removed', async () => {
    const { browser } = await openBackOffice();

    const page = await uploadRows(browser, [buildRow(), buildRow({ Plano: 'Vida Leve' })]);

    assert.deepEqual(page.listTexts('tbody tr'), [
      'Plans 1 0 0',
      'Regions 0 0 0',
      'Price tables 1 1 0',
    ]);
  });

  test('lists every error with its row and column in the user’s language', async () => {
    const { browser } = await openBackOffice({ language: 'pt-BR' });

    const page = await uploadRows(browser, [buildRow({ Rede: 'grande', '0 a 18': '<b>' })]);

    assert.deepEqual(page.listTexts('[role=alert] li'), [
      'Linha 2, coluna G: “grande” não é um número inteiro de 0 a 999.999.',
      'Linha 2, coluna I: “<b>” não é um número. Escreva o preço como 1.234,56.',
    ]);
  });

  test('names the limit for an oversized file', async () => {
    const { browser } = await openBackOffice();
    const file = { content: Buffer.alloc(11 * 1024 * 1024), fileName: 'prices.csv' };

    const page = await browser.upload(IMPORT_URL, file);

    assert.match(page.getText('[role=alert]'), /above the limit of 10 MB/);
  });

  test('asks for a file when none was chosen', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, IMPORT_URL, {});

    assert.match(page.getText('[role=alert]'), /Choose a file/);
  });

  test('replaces the edits of another user once that is confirmed', async () => {
    const { browser, context } = await openBackOffice();
    editFlatPrice(context, null, '300');
    const refusal = await uploadRows(browser, [buildRow()]);

    await uploadRows(browser, [buildRow()], {
      overwriteRevision: refusal.getValue('overwriteRevision'),
    });

    assert.deepEqual(listPrices(getDraftCatalog(context)), [11050, 22075]);
  });
});

describe('the review page', () => {
  test('shows the old price, the new price and the percentage', async () => {
    const { browser } = await openBackOffice();
    const pricesUrl = `/admin/catalog/plans/${PLAN_ID}/prices?region=${REGION_CODE}`;
    await openAndSubmit(browser, pricesUrl, { price1: '112,50' });

    const page = await browser.open(REVIEW_URL);

    assert.deepEqual(page.listTexts('.before, .after'), ['100,00', '112,50 +12.5%']);
  });

  test('publishes an imported plan to the phones', async () => {
    const { browser, users } = await openBackOffice({ catalog: null });
    await uploadRows(browser, [buildRow()]);

    await openAndSubmit(browser, REVIEW_URL, { acceptWarnings: 'on' });

    const { priceBands } = await fetchCatalogAs(browser, users.rep);
    assert.deepEqual(
      priceBands.map((band) => band.monthlyCents),
      [11050, 22075],
    );
  });

  test('publishes nothing until the ANS warnings are confirmed', async () => {
    const { browser, context, catalog } = await openBackOffice();
    await uploadRows(browser, [buildRow()]);

    const page = await openAndSubmit(browser, REVIEW_URL, {});

    assert.match(page.getText('[role=alert]'), /ANS warnings need your confirmation/);
    assert.deepEqual(getCurrentCatalog(context.database), catalog);
  });

  test('enables publishing once a conflict is resolved', async () => {
    const { browser, context } = await openBackOffice();
    editFlatPrice(context, null, '300');
    await publishRows(context, [buildRow()]);
    const review = await browser.open(REVIEW_URL);

    const page = await submitForm(browser, review, {}, '[action$="/keep"]');

    assert.equal(review.getText('button:disabled'), 'Publish');
    assert.equal(page.getText('button:disabled'), '');
  });

  test('discards the draft', async () => {
    const { browser, context } = await openBackOffice();
    editPlan(context, null, { name: 'Vida Total' });

    await submitForm(browser, await browser.open(REVIEW_URL), {}, '#discard form');

    assert.equal(getDraftCatalog(context).plans[0].name, 'Vida Plena');
  });
});

describe('versions', () => {
  test('an earlier version is republished as a new one', async () => {
    const { browser, context, catalog } = await openBackOffice();
    await publishRows(context, [buildRow()]);

    const page = await openAndSubmit(
      browser,
      `/admin/catalog/versions/${catalog.catalogVersion}`,
      {},
    );

    assert.equal(page.listTexts('tbody tr').length, 3);
    assert.deepEqual(getCurrentCatalog(context.database).priceBands, catalog.priceBands);
  });

  test('a version’s export has none of the draft’s edits', async () => {
    const { browser, context, catalog } = await openBackOffice();
    editPlan(context, null, { name: 'Vida Total' });

    const response = await browser.agent.get(
      `/admin/catalog/versions/${catalog.catalogVersion}/export`,
    );

    assert.match(response.text, /\r\nVida Plena;Jequitibá Saúde;Full;Private;Yes;90;680;/);
  });

  test('an unknown version is not found', async () => {
    const { browser } = await openBackOffice();

    const page = await browser.open('/admin/catalog/versions/latest');

    assert.equal(page.status, 404);
  });

  test('an export requires signing in', async () => {
    const { app } = await openBackOffice();

    const page = await createBrowser(app).open('/admin/catalog/export');

    assert.match(page.url, /^\/admin\/sign-in/);
  });
});
