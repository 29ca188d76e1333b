import { PLAN_FIELDS } from '../entries.js';
import { isEmptyCell, unescapeFormula } from './cells.js';
import { IDENTITY_FIELDS } from './header.js';
import { ANS_DIGIT_COUNTS, parseField } from './planFields.js';

const ROW_FIELDS = [...PLAN_FIELDS, 'region'];
const COVERAGES_WITHOUT_ACCOMMODATION = ['outpatient', 'dental'];

function readCellText(field, cell = '') {
  const text = unescapeFormula(String(cell).trim());
  // A spreadsheet drops the leading zeros of what it takes for a number.
  const isAnsDigits = field in ANS_DIGIT_COUNTS && /^\d+$/.test(text);
  return isAnsDigits ? text.padStart(ANS_DIGIT_COUNTS[field], '0') : text;
}

function listPriceSources({ sheet, columnsByField, bandColumns }, { row, cells }) {
  const buildSource = (band, bandColumn, priceColumn) => {
    const price = cells[priceColumn - 1] ?? '';
    return { band, price, sheet, row, bandColumn, priceColumn };
  };
  if (bandColumns.length > 0) {
    return bandColumns.map(({ value, column }) => buildSource(value, column, column));
  }
  const { band, price } = columnsByField;
  return [buildSource(cells[band - 1] ?? '', band, price)];
}

/** Finds a price that an unquoted decimal comma split in two, which lengthens its row. */
function findSplitPriceIssue(header, cells, priceSources) {
  if (cells.length <= header.cells.length) return null;
  const source = priceSources.find(
    ({ price, priceColumn }) =>
      /^(R\$)?\s*\d+(\.\d{3})*$/.test(price.trim()) && /^\d{1,2}$/.test(cells[priceColumn]),
  );
  if (!source) return null;
  const { price, priceColumn } = source;
  return { code: 'price_split', column: priceColumn, value: `${price},${cells[priceColumn]}` };
}

/** Finds a value to the right of the first price that has no header, such as a band's price. */
function findUnnamedColumnIssue(header, cells, [{ priceColumn }]) {
  const isUnnamed = (cell, index) =>
    index >= priceColumn && isEmptyCell(header.cells[index]) && !isEmptyCell(cell);
  const index = cells.findIndex(isUnnamed);
  return index < 0 ? null : { code: 'column_unnamed', column: index + 1, value: cells[index] };
}

/** Reads one row. `fields` lacks the plan's optional fields whose cell is empty or absent. */
export function parseDataRow(header, { row, cells }) {
  const { sheet, columnsByField } = header;
  const priceSources = listPriceSources(header, { row, cells });
  const hasPrice = priceSources.some(({ price }) => !isEmptyCell(price));
  const values = {};
  const issues = [];

  for (const field of ROW_FIELDS.filter((name) => columnsByField[name])) {
    const column = columnsByField[field];
    const { value, issue } = parseField(field, readCellText(field, cells[column - 1]));
    if (issue) {
      issues.push({ ...issue, sheet, row, column });
    } else if (value !== undefined) {
      values[field] = value;
    } else if (
      field === 'accommodation' &&
      COVERAGES_WITHOUT_ACCOMMODATION.includes(values.coverage)
    ) {
      values.accommodation = null;
    } else if (IDENTITY_FIELDS.includes(field) || (field === 'region' && hasPrice)) {
      issues.push({ code: 'cell_required', sheet, row, column, columnNames: [field] });
    }
  }

  const layoutIssue =
    findSplitPriceIssue(header, cells, priceSources) ??
    findUnnamedColumnIssue(header, cells, priceSources);
  if (layoutIssue) issues.push({ ...layoutIssue, sheet, row });
  const { region: regionName, ...fields } = values;
  return { fields, regionName, priceSources, issues };
}
