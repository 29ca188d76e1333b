// A cell is a string, or a number when it comes from an xlsx file.

// Includes text that is already escaped, so that escaping can always be reversed.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export function isEmptyCell(cell = '') {
  return typeof cell === 'string' && cell.trim() === '';
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Returns a spreadsheet's name for a column: 1 is `A` and 27 is `AA`. */
export function formatColumnLetters(column) {
  if (column === 0) return '';
  const letter = String.fromCharCode(65 + ((column - 1) % 26));
  return formatColumnLetters(Math.floor((column - 1) / 26)) + letter;
}

export function parseColumnLetters(letters) {
  return [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
}
