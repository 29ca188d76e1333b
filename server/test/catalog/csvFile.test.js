import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCatalogFile } from '../../src/services/catalog/parsing/catalogFile.js';
import { assertRefused, buildCsv, buildRow, PLAN_CELLS } from './fixtures.js';

const CSV = buildCsv([buildRow()]);
const [HEADER_LINE, DATA_LINE] = CSV.split('\n');

const EXPECTED_PLAN = {
  name: 'Vida Plena',
  operator: 'Jequitibá Saúde',
  coverage: 'full',
  accommodation: 'private',
  coPay: true,
  waitingDays: 90,
  networkSize: 680,
  regionName: 'Campinas e região',
  bands: [
    { minAge: 0, maxAge: 18, monthlyCents: 11050 },
    { minAge: 19, maxAge: 999, monthlyCents: 22075 },
  ],
};

const parseText = (text) => parseCatalogFile(Buffer.from(text));
const buildRowCsv = (overrides) => buildCsv([buildRow(overrides)]);
const buildLongRow = (band, price) => ({ ...PLAN_CELLS, 'Faixa etária': band, Preço: price });

async function parsePlans(text) {
  const { plans } = await parseText(text);
  return plans.flatMap(({ fields, priceTables }) =>
    priceTables.map(({ regionName, bands }) => ({ ...fields, regionName, bands })),
  );
}

const EQUIVALENT_FILES = {
  'one column for each band': CSV,
  'one row for each band': buildCsv(
    [buildLongRow('0-18', '110.50'), buildLongRow('19+', '220.75')],
    ',',
  ),
  'a byte order mark and CRLF': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
  tabs: buildCsv([buildRow()], '\t'),
  'commas and quoted cells': CSV.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ','),
  'spaces around cells': CSV.replaceAll(';', ' ; '),
  'an upper-case header': `${HEADER_LINE.toUpperCase()}\n${DATA_LINE}`,
  'a line break in a column name': CSV.replace('Carência (dias)', '"Carência\n(dias)"'),
  'decomposed accents': CSV.normalize('NFD'),
  'invisible characters': CSV.replace('Vida Plena', '\u200bVida Plena\0'),
  'a title and empty rows': `Tabela, 2027\n\nOperadora;Jequitibá\n${HEADER_LINE}\n;;;\n\n${DATA_LINE}`,
  'a repeated header': `${CSV}${HEADER_LINE}`,
  'a trailing delimiter': `${HEADER_LINE}\n${DATA_LINE};`,
  'reversed columns': buildCsv([Object.fromEntries(Object.entries(buildRow()).reverse())]),
  'English names':
    'Plan,Operator,Coverage,Accommodation,Co-payment,waiting_days,Network size,Region,0 to 18,19+\n' +
    'Vida Plena,Jequitibá Saúde,FULL,private,yes,90 days,680,Campinas e região,110.5,220.75',
};

for (const [description, text] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async () => {
    assert.deepEqual(await parsePlans(text), [EXPECTED_PLAN]);
  });
}

const INVALID_FILES = {
  'an ambiguous price': [
    buildRowCsv({ '19 ou mais': '1.234' }),
    { code: 'price_ambiguous', row: 2, column: 10 },
  ],
  'an overlapping band': [
    buildRowCsv({ '10 a 12': '90' }),
    { code: 'band_overlap', row: 2, column: 11 },
  ],
  'two prices for one band': [
    buildCsv([buildLongRow('0-18', '100'), buildLongRow('Até 18', '101')]),
    { code: 'price_duplicate', row: 3, column: 10, otherRow: 2 },
  ],
  'a mistyped band column': [
    CSV.replace('0 a 18', '0 z 18'),
    { code: 'band_invalid', row: 1, column: 9 },
  ],
  'a price under no column name': [
    CSV.replace('19 ou mais', ''),
    { code: 'column_unnamed', row: 2, column: 10 },
  ],
  'an unquoted decimal comma': [
    buildCsv([buildRow({ '19 ou mais': '' })], ','),
    { code: 'price_split', row: 2, column: 9 },
  ],
  'an unknown coverage': [
    buildRowCsv({ Cobertura: 'Total' }),
    { code: 'option_invalid', row: 2, column: 3 },
  ],
  'a hospital plan with an empty accommodation': [
    buildRowCsv({ Acomodação: '' }),
    { code: 'cell_required', column: 4 },
  ],
  'prices with no region': [buildRowCsv({ Região: '' }), { code: 'cell_required', column: 8 }],
  'rows of one plan that disagree': [
    buildCsv([buildRow(), buildRow({ Região: 'Santos', Rede: '700' })]),
    { code: 'plan_inconsistent', row: 3, column: 7, otherRow: 2 },
  ],
  'a row with another delimiter': [
    CSV + DATA_LINE.replaceAll(';', '\t'),
    { code: 'cell_required', row: 3 },
  ],
  'a missing column': [
    buildRowCsv({ Operadora: undefined }),
    { code: 'columns_missing', columnNames: ['operator'] },
  ],
  'a repeated column': [buildRowCsv({ Network: '1' }), { code: 'column_duplicate', column: 11 }],
  'both layouts': [buildRowCsv({ Preço: '90' }), { code: 'layouts_mixed', column: 11 }],
  'an unclosed quote': [`${CSV}"Vida`, { code: 'csv_malformed', row: 3 }],
  'no header': [DATA_LINE, { code: 'header_not_found' }],
  'only a header': [HEADER_LINE, { code: 'no_data_rows' }],
  'Latin-1 text': [Buffer.from(CSV, 'latin1'), { code: 'not_utf8' }],
  'more than 10 MB': [Buffer.alloc(10 * 1024 * 1024 + 1), { code: 'file_too_large' }],
  'more than 100,000 rows': [CSV + 'a;b;;;;;;;;\n'.repeat(100_000), { code: 'too_many_rows' }],
};

for (const [description, [text, expectedIssue]] of Object.entries(INVALID_FILES)) {
  test(`refuses a file with ${description}`, async () => {
    await assertRefused(() => parseText(text), expectedIssue);
  });
}

test('numbers rows as a spreadsheet does', async () => {
  const rows = [buildRow({ Condições: '"a\nb"' }), buildRow({ Região: 'Santos', '0 a 18': '0' })];

  await assertRefused(() => parseText(`\ufeffTabela\r\n\r\n${buildCsv(rows)}`), {
    row: 5,
    column: 9,
  });
});

test('reads an empty price as no band', async () => {
  const [plan] = await parsePlans(buildRowCsv({ '0 a 18': '' }));

  assert.deepEqual(plan.bands, [{ minAge: 19, maxAge: 999, monthlyCents: 22075 }]);
});

test('reads "Sem acomodação" as a null accommodation', async () => {
  const [plan] = await parsePlans(buildRowCsv({ Acomodação: 'Sem acomodação' }));

  assert.equal(plan.accommodation, null);
});

test('restores the leading zeros of an ANS number', async () => {
  const [plan] = await parsePlans(buildRowCsv({ 'Registro ANS da operadora': '4217' }));

  assert.equal(plan.operatorAnsNumber, '004217');
});

test('reports the columns and the note rows that it ignored', async () => {
  const { summary } = await parseText(`${buildRowCsv({ Obs: 'nova' })}Fonte: operadora`);

  assert.deepEqual(summary.ignored, { sheets: [], columns: ['Obs'], rows: [3] });
});
