import { assertNoIssues, CatalogError } from '../CatalogError.js';
import { parseAgeBand } from './ageBand.js';
import { isEmptyCell } from './cells.js';
import { parsePriceTable } from './priceTable.js';

const MAX_GRID_LENGTH = 20_000;
const MAX_BAND_WORD_COUNT = 8;
const MAX_PRICE_COLUMN_COUNT = 50;

// Keeps `R$ 156,19` in one word, and also `1 325,47`, whose space separates thousands.
const WORD_PATTERN = /(?:R\$\s*)?(?:\d{1,2}\s\d{3}[.,]\d+|\S+)/g;

/** Splits a line of a PDF: the longest prefix that is an age band, then one price for each word. */
function splitAtSpaces(line) {
  const words = line.trim().split(/\s+/);
  for (let count = Math.min(words.length, MAX_BAND_WORD_COUNT); count > 0; count -= 1) {
    const band = words.slice(0, count).join(' ');
    if (parseAgeBand(band))
      return [band, ...(words.slice(count).join(' ').match(WORD_PATTERN) ?? [])];
  }
  return [line.trim()];
}

function splitLines(text) {
  return text
    .split(/\r\n?|\n/)
    .map((line, index) => ({
      row: index + 1,
      cells: line.includes('\t') ? line.split('\t') : splitAtSpaces(line),
    }))
    .filter(({ cells }) => !cells.every(isEmptyCell));
}

/** A line with an amount is data even if its band is misspelled, so that it is reported. */
function isDataLine({ cells }) {
  return parseAgeBand(cells[0]) !== null || /\d[.,]\d\d(\s|$)/.test(cells.join(' '));
}

/**
 * Reads a grid with bands down and plans across, separated by tabs or spaces. Titles above and
 * notes below are skipped.
 *
 * @returns {{ label: string, bands: object[] }[]} The price columns. `label` may be empty.
 */
export function parsePastedGrid(text) {
  if (text.length > MAX_GRID_LENGTH) {
    throw new CatalogError([{ code: 'too_long', max: MAX_GRID_LENGTH }]);
  }
  const lines = splitLines(text);
  const firstIndex = lines.findIndex(isDataLine);
  const dataLines = lines.slice(firstIndex, lines.findLastIndex(isDataLine) + 1);
  const priceCount = Math.max(
    0,
    ...dataLines.map(({ cells }) => cells.findLastIndex((cell) => !isEmptyCell(cell))),
  );
  if (priceCount === 0) throw new CatalogError([{ code: 'grid_not_found' }]);
  if (priceCount > MAX_PRICE_COLUMN_COUNT) {
    throw new CatalogError([{ code: 'too_many_columns', max: MAX_PRICE_COLUMN_COUNT }]);
  }

  assertNoIssues(
    dataLines.flatMap(({ row, cells }) => {
      if (!parseAgeBand(cells[0])) return { code: 'band_invalid', row, column: 1, value: cells[0] };
      // In a short line, nothing tells which plan each price belongs to.
      return cells.length <= priceCount ? { code: 'prices_missing', row, priceCount } : [];
    }),
  );

  const headerCells = lines[firstIndex - 1]?.cells ?? [];
  const columns = Array.from({ length: priceCount }, (_, index) => {
    const sources = dataLines.map(({ row, cells }) => ({
      band: cells[0],
      price: cells[index + 1],
      row,
      bandColumn: 1,
      priceColumn: index + 2,
    }));
    const label = headerCells.length > priceCount ? headerCells[index + 1].trim() : '';
    return { label, ...parsePriceTable(sources) };
  });
  // Every column reports an issue of the shared band column.
  const issuesByCell = new Map(
    columns.flatMap(({ issues }) => issues).map((issue) => [`${issue.row}/${issue.column}`, issue]),
  );
  assertNoIssues([...issuesByCell.values()]);
  return columns
    .filter(({ bands }) => bands.length > 0)
    .map(({ label, bands }) => ({ label, bands }));
}
