/**
 * A refused catalogue operation, which changed nothing.
 *
 * Each issue has a `code` and the parameters of its message. It may also have a location: `field`
 * in a form, or `sheet`, `row` and `column` (numbered from 1) in a table.
 */
export class CatalogError extends Error {
  /** @param {object} [details] The `differences` or `warnings` that caused the refusal. */
  constructor(issues, details = {}) {
    super(`catalogue operation refused: ${issues[0].code}`);
    this.issues = issues;
    this.details = details;
  }
}

export function assertNoIssues(issues) {
  if (issues.length > 0) throw new CatalogError(issues);
}
