import { CatalogError } from '../CatalogError.js';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 10 * MEGABYTE,
  rowCount: 100_000,
  // The header is one of a sheet's first non-empty rows.
  headerSearchRowCount: 50,
  // An xlsx sheet of `rowCount` rows inflates to about 60 MB.
  inflatedBytes: 150 * MEGABYTE,
  cellCount: 20_000_000,
};

/** Lets a reader stop early, before it knows which of the `rowCount` rows are data. */
export function assertSheetRowCount(rowCount) {
  if (rowCount > IMPORT_LIMITS.rowCount + IMPORT_LIMITS.headerSearchRowCount) {
    throw new CatalogError([{ code: 'too_many_rows' }]);
  }
}
