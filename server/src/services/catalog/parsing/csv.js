import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { CatalogError } from '../CatalogError.js';
import { isEmptyCell } from './cells.js';
import { countColumnNames, findHeaderIndex } from './header.js';
import { assertSheetRowCount, IMPORT_LIMITS } from './limits.js';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SEARCH_BYTES = 16 * 1024;

/** Chooses the delimiter that yields the most column names. Decimal commas would skew a count. */
function chooseDelimiter(content) {
  const lines = content.toString('utf8', 0, HEADER_SEARCH_BYTES).split(/[\r\n]+/);
  const nameCounts = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countColumnNames(line.split(delimiter)))),
  );
  return DELIMITERS[nameCounts.indexOf(Math.max(...nameCounts))];
}

/**
 * Calls `onRow` for each record. Rows are numbered from `firstRow` as a spreadsheet numbers them:
 * empty lines count, and line breaks in a cell do not.
 */
function parseRows(content, { firstRow = 1, ...options }, onRow) {
  const getRowNumber = (position) => firstRow - 1 + position.records + position.empty_lines;
  try {
    parse(content, {
      ...options,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(cells, position) {
        onRow({ row: getRowNumber(position), cells, endOffset: position.bytes });
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CatalogError([{ code: 'csv_malformed', row: getRowNumber(error) + 1 }]);
  }
}

/**
 * csv-parse constructs an Error for each record whose length differs from the first one's, so
 * starting at a title instead of the header would make a large file several times slower.
 */
function findLastTitleRow(content, delimiter) {
  const rows = [];
  parseRows(content, { delimiter, to: IMPORT_LIMITS.headerSearchRowCount }, (row) =>
    rows.push(row),
  );
  return rows[findHeaderIndex(rows) - 1] ?? { row: 0, endOffset: 0 };
}

/** @returns {{ row: number, cells: string[] }[]} The rows that are not empty. */
export function readCsvRows(content) {
  if (!isUtf8(content)) throw new CatalogError([{ code: 'not_utf8' }]);
  const delimiter = chooseDelimiter(content);
  const titleRow = findLastTitleRow(content, delimiter);
  const rows = [];
  parseRows(
    content.subarray(titleRow.endOffset),
    { delimiter, firstRow: titleRow.row + 1 },
    (row) => {
      if (!row.cells.every(isEmptyCell)) rows.push(row);
      assertSheetRowCount(rows.length);
    },
  );
  return rows;
}
