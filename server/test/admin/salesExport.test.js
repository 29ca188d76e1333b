import assert from 'node:assert/strict';
import { Writable } from 'node:stream';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { buildDependent, buildSale, buildSaleSnapshot } from '../../../domain/test/builders.js';
import { createTranslator } from '../../src/i18n/index.js';
import { writeSalesCsv } from '../../src/services/backOffice/salesExport.js';
import { updateClient } from '../../src/services/clients.js';
import { insertClient, insertRecord, insertSubmittedSale } from '../support/operations.js';
import { createBackOffice, openBackOffice } from './browser.js';

function requestExport({ agent, csrfToken }, filters = {}) {
  return agent.post('/admin/sales/export').query(filters).type('form').send({ csrfToken });
}

async function exportRows(browser, filters) {
  const { text } = await requestExport(browser, filters);
  return parse(text, { bom: true, columns: true, delimiter: ';' });
}

async function exportHolderRow(clientValues) {
  const { browser, context, users } = await openBackOffice();
  insertSubmittedSale(context, users.rep, {
    client: insertClient(context, users.rep, clientValues),
  });
  const [row] = await exportRows(browser);
  return row;
}

test('downloads a file with a BOM, semicolons and CRLF', async () => {
  const { browser } = await openBackOffice({ language: 'pt-BR' });

  const { headers, text } = await requestExport(browser);

  assert.match(headers['content-disposition'], /^attachment; filename="?vendas-2027-01-19\.csv/);
  assert.match(text, /^\uFEFFNúmero da proposta;Situação;.*\r\n$/);
});

test('writes one row for each beneficiary', async () => {
  const { browser, context, users } = await openBackOffice();
  insertSubmittedSale(context, users.rep, { dependents: [buildDependent()] });

  const rows = await exportRows(browser);

  assert.deepEqual(
    rows.map((row) => [
      row.Beneficiary,
      row.Relationship,
      row['Birth date'],
      row['Monthly price (R$)'],
    ]),
    [
      ['Marina Albuquerque', 'Holder', '15/08/1988', '220,00'],
      ['Davi Albuquerque', 'Child', '15/08/2019', '100,00'],
    ],
  );
});

test('writes identifiers as text that keeps leading zeros', async () => {
  const row = await exportHolderRow({
    taxId: '01234567890',
    postalCode: '01310100',
    phone: '00351912345678',
  });

  assert.deepEqual(
    [row.CPF, row.CEP, row.Phone, row['Operator ANS number']],
    ['012.345.678-90', '01310-100', '0035 1912-345678', 'ANS 000001'],
  );
});

for (const name of ['=1+1', '+1+1', '-1+1', '@SUM(A1)']) {
  test(`keeps ${name} from being read as a formula`, async () => {
    const row = await exportHolderRow({ name });

    assert.equal(row.Beneficiary, `'${name}`);
  });
}

test('keeps separators, quotes and line breaks inside their cell', async () => {
  const name = 'Ana; "Aninha"\nLima';

  const row = await exportHolderRow({ name });

  assert.equal(row.Beneficiary, name);
});

test("ignores a snapshot's extra properties", async () => {
  const { browser, context, users } = await openBackOffice();
  const client = insertClient(context, users.rep);
  const snapshot = {
    ...buildSaleSnapshot({ client }),
    sale: { status: 'approved', contentHash: 'a'.repeat(64) },
  };
  insertSubmittedSale(context, users.rep, { client, snapshot });

  const [row] = await exportRows(browser);

  assert.equal(row.Status, 'Submitted');
});

test('exports the signed data after the client is edited', async () => {
  const { browser, context, users } = await openBackOffice();
  const { clientId } = insertSubmittedSale(context, users.rep);
  updateClient(context, users.rep, { clientId, baseVersion: 1, changes: { name: 'Marina Lima' } });

  const [row] = await exportRows(browser);

  assert.equal(row.Holder, 'Marina Albuquerque');
});

test("follows the list's filters", async () => {
  const { browser, context, users } = await openBackOffice();
  insertSubmittedSale(context, users.rep);
  insertSubmittedSale(context, users.teammate);

  const rows = await exportRows(browser, { user: 'tiago', status: 'submitted', query: 'marina' });

  assert.deepEqual(
    rows.map((row) => row.Rep),
    ['Tiago Moura'],
  );
});

test('refuses to export with an invalid filter', async () => {
  const { browser } = await openBackOffice();

  const response = await requestExport(browser, { user: 'nobody' });

  assert.equal(response.status, 400);
});

test('omits unsigned sales', async () => {
  const { browser, context, users } = await openBackOffice();
  const client = insertClient(context, users.rep);
  insertRecord(context, users.rep, 'sale', buildSale({ clientId: client.id }));

  const rows = await exportRows(browser);

  assert.deepEqual(rows, []);
});

test('exports each sale once when several batches share a signing time', async () => {
  const { browser, context, users } = await openBackOffice();
  const sales = Array.from({ length: 120 }, () => insertSubmittedSale(context, users.rep));

  const rows = await exportRows(browser);

  assert.deepEqual(
    rows.map((row) => row['Proposal number']),
    sales.map((sale) => sale.proposalNo),
  );
});

test('lets a write commit while an export is in progress', async () => {
  const { context, users } = createBackOffice();
  insertSubmittedSale(context, users.rep);
  const output = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  let concurrentClient = null;
  setImmediate(() => {
    concurrentClient = insertClient(context, users.rep);
  });

  await writeSalesCsv(context.database, { filters: {}, t: createTranslator('en'), output });

  assert.equal(concurrentClient?.version, 1);
});
