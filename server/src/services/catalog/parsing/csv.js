import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { CatalogError } from '../CatalogError.js';
import { isEmptyCell } from './cells.js';
import { countColumnNames } from './header.js';
import { IMPORT_LIMITS } from './limits.js';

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

/** Numbers a record as a spreadsheet does: empty lines count, line breaks in a cell do not. */
function getRowNumber({ records, empty_lines: emptyLineCount }) {
  return records + emptyLineCount;
}

/** @returns {{ row: number, cells: string[] }[]} The rows that are not empty. */
export function readCsvRows(content) {
  if (!isUtf8(content)) throw new CatalogError([{ code: 'not_utf8' }]);
  let rowCount = 0;
  const readRecord = (cells, position) => {
    if (cells.every(isEmptyCell)) return null;
    rowCount += 1;
    if (rowCount > IMPORT_LIMITS.rowCount + IMPORT_LIMITS.headerSearchRowCount) {
      throw new CatalogError([{ code: 'too_many_rows' }]);
    }
    return { row: getRowNumber(position), cells };
  };
  try {
    return parse(content, {
      bom: true,
      delimiter: chooseDelimiter(content),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: readRecord,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CatalogError([{ code: 'csv_malformed', row: getRowNumber(error) + 1 }]);
  }
}
