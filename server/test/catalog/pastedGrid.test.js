import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePastedGrid } from '../../src/services/catalog/parsing/pastedGrid.js';
import { assertRefused } from './fixtures.js';

function parsePrices(text) {
  return parsePastedGrid(text).map(({ bands }) => bands.map((band) => band.monthlyCents));
}

const EQUIVALENT_GRIDS = {
  tabs: '00 a 58\tR$ 310,40\tR$ 420,00\r\n59 ou +\tR$ 980,15\tR$ 1.290,90\r\n',
  spaces: 'De 0 a 58 anos R$ 310,40 R$ 420,00\n+ de 59   R$ 980,15   R$ 1.290,90',
  'a space between thousands': '0 - 58 310,40 420\n59 + 980,15 1 290,90',
  'a title and a footnote': 'Tabela 2027\n\n0-58 310.4 420\n59+ 980.15 1290.9\nSujeito a reajuste',
};

for (const [description, text] of Object.entries(EQUIVALENT_GRIDS)) {
  test(`reads a grid with ${description}`, () => {
    assert.deepEqual(parsePrices(text), [
      [31040, 98015],
      [42000, 129090],
    ]);
  });
}

test('labels columns with the line above the grid', () => {
  const columns = parsePastedGrid('Faixa\tBronze\tPrata\n0+\t100\t200');

  assert.deepEqual(
    columns.map(({ label }) => label),
    ['Bronze', 'Prata'],
  );
});

test('reads an empty cell between tabs as no band', () => {
  assert.deepEqual(parsePrices('0 a 58\t\t200\n59+\t300\t400'), [[30000], [20000, 40000]]);
});

test('refuses a line with fewer prices than the others', async () => {
  await assertRefused(() => parsePastedGrid('0 a 58 200,00\n59+ 300,00 400,00'), {
    code: 'prices_missing',
    row: 1,
  });
});

test('refuses a first line whose band is mistyped', async () => {
  await assertRefused(() => parsePastedGrid('O a 58 200,00\n59+ 300,00'), {
    code: 'band_invalid',
    row: 1,
  });
});

test('locates an invalid price', async () => {
  await assertRefused(() => parsePastedGrid('0 a 58 200,00 1.234'), {
    code: 'price_ambiguous',
    row: 1,
    column: 3,
  });
});

test('refuses text with no prices', async () => {
  await assertRefused(() => parsePastedGrid('Tabela de vendas'), { code: 'grid_not_found' });
});
