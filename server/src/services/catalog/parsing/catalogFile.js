import { assertNoIssues, CatalogError } from '../CatalogError.js';
import { getPlanIdentity, getRegionIdentity } from '../identity.js';
import { isEmptyCell } from './cells.js';
import { readCsvRows } from './csv.js';
import { parseDataRow } from './dataRow.js';
import { findHeaderIndex, IDENTITY_FIELDS, parseHeader } from './header.js';
import { IMPORT_LIMITS } from './limits.js';
import { parsePrice } from './price.js';
import { parsePriceTable } from './priceTable.js';
import { isZipArchive, readXlsxSheets } from './xlsx.js';

/** @returns {Promise<{ name?: string, rows: { row: number, cells: Array }[] }[]>} No empty rows. */
async function readSheets(content) {
  if (content.length > IMPORT_LIMITS.fileBytes) {
    throw new CatalogError([{ code: 'file_too_large' }]);
  }
  return isZipArchive(content) ? readXlsxSheets(content) : [{ rows: readCsvRows(content) }];
}

function isRepeatedHeader(header, { cells }) {
  return header.cells.every((cell, index) => cell === cells[index]);
}

/** A subtitle or footnote: one cell that is neither a price nor a row with another delimiter. */
function isNoteRow({ cells }) {
  const [cell, ...otherCells] = cells.filter((candidate) => !isEmptyCell(candidate));
  return (
    otherCells.length === 0 &&
    parsePrice(cell).error === 'price_invalid' &&
    String(cell).split(/[;,\t|]/).length <= IDENTITY_FIELDS.length
  );
}

/** Splits a sheet into its header, data rows and notes. Returns null if it has no header. */
function splitSheet({ name, rows }) {
  const headerIndex = findHeaderIndex(rows);
  if (headerIndex < 0) return null;
  const { header, issues } = parseHeader(name, rows[headerIndex]);
  assertNoIssues(issues);
  const bodyRows = rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(header, row));
  const noteRows = new Set(bodyRows.filter(isNoteRow));
  return { header, dataRows: bodyRows.filter((row) => !noteRows.has(row)), noteRows };
}

function getOrInsert(map, key, initialValue) {
  if (!map.has(key)) map.set(key, initialValue);
  return map.get(key);
}

/** Merges a row into its plan in `plansByIdentity`, and returns the row's issues. */
function collectRow(plansByIdentity, header, dataRow) {
  const { fields, regionName, priceSources, issues } = parseDataRow(header, dataRow);
  if (issues.length > 0) return [...issues, ...parsePriceTable(priceSources).issues];
  const location = { sheet: header.sheet, row: dataRow.row };
  const newPlan = { location, fields: {}, rowsByField: {}, tablesByRegion: new Map() };
  const plan = getOrInsert(plansByIdentity, getPlanIdentity(fields), newPlan);

  for (const [field, value] of Object.entries(fields)) {
    if (!(field in plan.fields)) {
      plan.fields[field] = value;
      plan.rowsByField[field] = dataRow.row;
    } else if (plan.fields[field] !== value && !IDENTITY_FIELDS.includes(field)) {
      const column = header.columnsByField[field];
      const otherRow = plan.rowsByField[field];
      issues.push({
        code: 'plan_inconsistent',
        ...location,
        column,
        columnNames: [field],
        otherRow,
      });
    }
  }
  if (regionName) {
    const identity = getRegionIdentity({ name: regionName });
    const table = getOrInsert(plan.tablesByRegion, identity, { regionName, sources: [] });
    table.sources.push(...priceSources);
  }
  return issues;
}

function parsePlans(tables) {
  const plansByIdentity = new Map();
  const rowIssues = tables.flatMap(({ header, dataRows }) =>
    dataRows.flatMap((dataRow) => collectRow(plansByIdentity, header, dataRow)),
  );
  const plans = [...plansByIdentity.values()].map(({ fields, location, tablesByRegion }) => ({
    fields,
    location,
    priceTables: [...tablesByRegion.values()].map(({ regionName, sources }) => ({
      regionName,
      ...parsePriceTable(sources),
    })),
  }));
  const priceIssues = plans.flatMap((plan) => plan.priceTables.flatMap(({ issues }) => issues));
  assertNoIssues(
    [...rowIssues, ...priceIssues].sort(
      (first, second) => first.row - second.row || first.column - second.column,
    ),
  );
  return plans;
}

/**
 * Reads a CSV file, or every sheet of an xlsx file that has a header, in either layout.
 *
 * @returns `plans`, each with its `fields`, first `location` and `priceTables`, and a `summary` of
 *   what was read and ignored.
 */
export async function parseCatalogFile(content) {
  const sheets = await readSheets(content);
  const splitSheets = sheets.map(splitSheet);
  const tables = splitSheets.filter(Boolean);
  if (tables.length === 0) throw new CatalogError([{ code: 'header_not_found' }]);
  const rowCount = tables.reduce((sum, { dataRows }) => sum + dataRows.length, 0);
  if (rowCount === 0) throw new CatalogError([{ code: 'no_data_rows' }]);
  if (rowCount > IMPORT_LIMITS.rowCount) throw new CatalogError([{ code: 'too_many_rows' }]);

  const plans = parsePlans(tables);
  const priceTables = plans.flatMap((plan) => plan.priceTables);
  const summary = {
    rowCount,
    planCount: plans.length,
    bandCount: priceTables.reduce((sum, { bands }) => sum + bands.length, 0),
    ignored: {
      sheets: sheets.filter((_, index) => !splitSheets[index]).map(({ name }) => name),
      columns: tables.flatMap(({ header }) => header.unknownColumns.map(({ value }) => value)),
      rows: tables.flatMap(({ noteRows }) => [...noteRows].map(({ row }) => row)),
    },
  };
  return { plans, summary };
}
