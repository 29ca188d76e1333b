import { normalizeText } from '@soleira/domain';

/**
 * Returns, in name order, the users or teams whose name and e-mail have every word of `query`.
 * It runs outside SQL because SQLite cannot ignore accents, and these tables are small.
 */
export function searchByName(rows, query = '') {
  const terms = normalizeText(query).split(' ');
  return rows
    .map((row) => ({ row, text: `${normalizeText(row.name)}\n${row.email?.toLowerCase() ?? ''}` }))
    .filter(({ text }) => terms.every((term) => text.includes(term)))
    .sort((first, second) => (first.text < second.text ? -1 : 1))
    .map(({ row }) => row);
}
