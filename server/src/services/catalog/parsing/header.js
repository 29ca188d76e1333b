import { parseAgeBand } from './ageBand.js';
import { isEmptyCell } from './cells.js';
import { IMPORT_LIMITS } from './limits.js';
import { COLUMN_NAMES, createNameLookup } from './vocabulary.js';

export const IDENTITY_FIELDS = ['name', 'operator', 'coverage', 'accommodation', 'coPay'];

// A title such as "Operadora | Aurora | Região | Campinas" has fewer column names than this.
const MIN_HEADER_NAME_COUNT = 3;

const findColumnField = createNameLookup(COLUMN_NAMES);

export function countColumnNames(cells) {
  return cells.filter((cell) => findColumnField(cell)).length;
}

/** Returns the index of the row with the most column names, or -1 if no row is a header. */
export function findHeaderIndex(rows) {
  const nameCounts = rows
    .slice(0, IMPORT_LIMITS.headerSearchRowCount)
    .map(({ cells }) => countColumnNames(cells));
  return nameCounts.indexOf(Math.max(MIN_HEADER_NAME_COUNT, ...nameCounts));
}

/** Returns the column number of each field, the columns named after a band, and the unknown ones. */
function classifyColumns(cells) {
  const header = { columnsByField: {}, bandColumns: [], unknownColumns: [], duplicateColumns: [] };
  cells.forEach((cell, index) => {
    if (isEmptyCell(cell)) return;
    const namedColumn = { column: index + 1, value: String(cell).trim() };
    const field = findColumnField(cell);
    if (field && header.columnsByField[field]) header.duplicateColumns.push(namedColumn);
    else if (field) header.columnsByField[field] = namedColumn.column;
    else if (parseAgeBand(cell)) header.bandColumns.push(namedColumn);
    else header.unknownColumns.push(namedColumn);
  });
  return header;
}

function listHeaderIssues({ columnsByField, bandColumns, unknownColumns, duplicateColumns }) {
  const hasBandColumns = bandColumns.length > 0;
  const requiredFields = [
    ...IDENTITY_FIELDS,
    'region',
    ...(hasBandColumns ? [] : ['band', 'price']),
  ];
  const columnNames = requiredFields.filter((field) => !columnsByField[field]);
  const issues = duplicateColumns.map((column) => ({ code: 'column_duplicate', ...column }));
  if (columnNames.length > 0) issues.push({ code: 'columns_missing', columnNames });
  if (!hasBandColumns) return issues;
  if (columnsByField.price) issues.push({ code: 'layouts_mixed', column: columnsByField.price });
  // Ignoring a mistyped band would drop its prices.
  const mistypedBands = unknownColumns.filter(({ value }) => /(?<!\d)\d{2,3}(?!\d)/.test(value));
  return [...issues, ...mistypedBands.map((column) => ({ code: 'band_invalid', ...column }))];
}

export function parseHeader(sheet, { row, cells }) {
  const header = { sheet, cells, ...classifyColumns(cells) };
  return { header, issues: listHeaderIssues(header).map((issue) => ({ ...issue, sheet, row })) };
}
