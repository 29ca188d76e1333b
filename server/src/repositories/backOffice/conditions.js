/** Joins the conditions that are not falsy. Values are always bound, never part of the SQL. */
export function joinConditions(conditions) {
  return conditions.filter(Boolean).join(' AND ') || 'TRUE';
}

/** Returns the condition that a client's search text has all of `terms`, and its parameters. */
export function buildClientSearch(terms) {
  return {
    condition: joinConditions(terms.map((_, index) => `instr(clients.searchText, :term${index})`)),
    parameters: Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
  };
}
