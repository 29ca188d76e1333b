import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { CatalogError } from '../CatalogError.js';
import { isEmptyCell, parseColumnLetters } from './cells.js';
import { assertSheetRowCount, IMPORT_LIMITS } from './limits.js';

const NON_EMPTY_CELL_PATTERN = /<(?:\w+:)?c\s[^>]*?\br="([A-Z]+)(\d+)"[^>/]*>/g;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^>]*?\bt=)"e"/g;
const UNCALCULATED_FORMULA_PATTERN =
  /<c (r="\w+")(?: s="\d+"| t="n")*><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

export function isZipArchive(content) {
  return content.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Checks the sizes in the archive's directory before it inflates each file. */
function unzipXmlFiles(content) {
  let inflatedBytes = 0;
  return unzipSync(content, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflatedBytes += originalSize;
      if (inflatedBytes <= IMPORT_LIMITS.inflatedBytes) return true;
      throw new CatalogError([{ code: 'workbook_too_large' }]);
    },
  });
}

/** The reader allocates the whole rectangle up to the farthest value, however empty it is. */
function assertSheetSize(xml) {
  let [rowCount, lastRow, lastColumn] = [0, 0, 0];
  for (const [, letters, digits] of xml.matchAll(NON_EMPTY_CELL_PATTERN)) {
    if (Number(digits) !== lastRow) rowCount += 1;
    lastRow = Number(digits);
    lastColumn = Math.max(lastColumn, parseColumnLetters(letters));
  }
  assertSheetRowCount(rowCount);
  if (lastRow * lastColumn > IMPORT_LIMITS.cellCount) {
    throw new CatalogError([{ code: 'workbook_too_large' }]);
  }
}

/**
 * The reader returns an error such as `#REF!`, and a formula with no result, as an empty cell,
 * which would silently drop a price. As text, they are reported like any other invalid value.
 */
function convertFailedFormulasToText(xml) {
  return xml
    .replace(ERROR_TYPE_PATTERN, '$1"str"')
    .replace(UNCALCULATED_FORMULA_PATTERN, '<c $1 t="str"><v>=$2</v></c>');
}

function prepareWorkbook(content) {
  const files = unzipXmlFiles(content);
  for (const name of Object.keys(files).filter((path) => path.includes('worksheets/'))) {
    const xml = strFromU8(files[name]);
    assertSheetSize(xml);
    files[name] = strToU8(convertFailedFormulasToText(xml));
  }
  return zipSync(files, { level: 0 });
}

function convertCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Returns the sheets that are not empty. A workbook's only sheet needs no `name` in messages. */
export async function readXlsxSheets(content) {
  try {
    const sheets = (await readExcelFile(prepareWorkbook(content))).filter(
      ({ data }) => data.length > 0,
    );
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? sheet : undefined,
      rows: data
        .map((values, index) => ({ row: index + 1, cells: values.map(convertCell) }))
        .filter(({ cells }) => !cells.every(isEmptyCell)),
    }));
  } catch (error) {
    if (error instanceof CatalogError) throw error;
    throw new CatalogError([{ code: 'xlsx_unreadable' }]);
  }
}
