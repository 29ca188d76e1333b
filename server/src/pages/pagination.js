import { readText } from './input.js';

const DEFAULT_PAGE_SIZE = 25;

/**
 * Loads the page that the query selects. One extra row shows whether a next page exists, which
 * avoids counting all matches. A page past the end gives the first page.
 *
 * @param {(range: { limit: number, offset: number }) => object[]} listRows
 */
export function loadPage(
  query,
  listRows,
  { parameter = 'page', pageSize = DEFAULT_PAGE_SIZE } = {},
) {
  const text = readText(query, parameter);
  const number = /^[1-9]\d{0,6}$/.test(text) ? Number(text) : 1;
  const offset = (number - 1) * pageSize;
  const rows = listRows({ limit: pageSize + 1, offset });
  if (rows.length === 0 && number > 1) return loadPage({}, listRows, { parameter, pageSize });
  return {
    rows: rows.slice(0, pageSize),
    hasNext: rows.length > pageSize,
    number,
    offset,
    parameter,
  };
}

/** Applies the range of `loadPage` to rows that are already in memory. */
export function sliceRange(rows, { limit, offset }) {
  return rows.slice(offset, offset + limit);
}
