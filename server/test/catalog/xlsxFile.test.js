import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { parseCatalogFile } from '../../src/services/catalog/parsing/catalogFile.js';
import { IMPORT_LIMITS } from '../../src/services/catalog/parsing/limits.js';
import { assertRefused, buildCsv, buildRow, buildTable } from './fixtures.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const FIRST_PRICE_CELL_PATTERN = /<c r="I2".*?<\/c>/;

function buildWorkbook(tablesBySheet) {
  const sheets = Object.entries(tablesBySheet).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

async function buildEditedWorkbook(pattern, replacementXml) {
  const files = unzipSync(await buildWorkbook({ Preços: buildTable([buildRow()]) }));
  files[SHEET_PATH] = strToU8(strFromU8(files[SHEET_PATH]).replace(pattern, replacementXml));
  return Buffer.from(zipSync(files));
}

test('reads numeric and boolean cells as it reads the same CSV', async () => {
  const row = buildRow({ Coparticipação: true, Rede: 680, '0 a 18': 110.5, '19 ou mais': 220.75 });
  const workbook = await buildWorkbook({ Preços: buildTable([row]) });

  const result = await parseCatalogFile(workbook);

  assert.deepEqual(result, await parseCatalogFile(Buffer.from(buildCsv([buildRow()]))));
});

test('reads every sheet that has a header and reports the others', async () => {
  const workbook = await buildWorkbook({
    Capa: [['Tabela de vendas']],
    Campinas: buildTable([buildRow()]),
    Santos: buildTable([buildRow({ Região: 'Santos' })]),
  });

  const { summary } = await parseCatalogFile(workbook);

  assert.equal(summary.bandCount, 4);
  assert.deepEqual(summary.ignored.sheets, ['Capa']);
});

test('names the sheet of an invalid cell', async () => {
  const workbook = await buildWorkbook({
    Campinas: buildTable([buildRow()]),
    Santos: buildTable([buildRow({ Região: 'Santos', '0 a 18': 0 })]),
  });

  await assertRefused(() => parseCatalogFile(workbook), { sheet: 'Santos', row: 2, column: 9 });
});

test('refuses a price whose formula failed', async () => {
  const cellXml = '<c r="I2" t="e"><f>1/0</f><v>#DIV/0!</v></c>';
  const workbook = await buildEditedWorkbook(FIRST_PRICE_CELL_PATTERN, cellXml);

  await assertRefused(() => parseCatalogFile(workbook), {
    code: 'price_invalid',
    value: '#DIV/0!',
  });
});

test('refuses a price whose formula has no stored result', async () => {
  const cellXml = '<c r="I2"><f>J2/2</f><v></v></c>';
  const workbook = await buildEditedWorkbook(FIRST_PRICE_CELL_PATTERN, cellXml);

  await assertRefused(() => parseCatalogFile(workbook), { code: 'price_invalid', value: '=J2/2' });
});

test('refuses a sheet with a value in its last possible cell', async () => {
  const rowXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const workbook = await buildEditedWorkbook('</sheetData>', `${rowXml}</sheetData>`);

  await assertRefused(() => parseCatalogFile(workbook), { code: 'workbook_too_large' });
});

test('refuses an archive that inflates past the limit', async () => {
  const sheet = new Uint8Array(IMPORT_LIMITS.inflatedBytes + 1);
  const archive = Buffer.from(zipSync({ [SHEET_PATH]: sheet }, { level: 1 }));

  await assertRefused(() => parseCatalogFile(archive), { code: 'workbook_too_large' });
});

test('refuses a truncated workbook', async () => {
  const workbook = await buildWorkbook({ Preços: buildTable([buildRow()]) });

  await assertRefused(() => parseCatalogFile(workbook.subarray(0, 500)), {
    code: 'xlsx_unreadable',
  });
});
