import { getStatement } from '../database/statements.js';

export function hasDuplicateTaxId(database, { clientId, taxId }) {
  const sql = 'SELECT 1 FROM clients WHERE taxId = ? AND id <> ? AND deleted = 0';
  return getStatement(database, sql).get(taxId, clientId) !== undefined;
}

export function countDependents(database, clientId) {
  const sql = 'SELECT count(*) FROM dependents WHERE clientId = ? AND deleted = 0';
  return getStatement(database, sql).pluck().get(clientId);
}
