import { getStatement } from '../../database/statements.js';

const COLUMNS = 'saleId, type, outcome, text, followUpAt, at, authorName';

export function listSaleHistory(database, { id, clientId }) {
  const sql = `SELECT ${COLUMNS} FROM history_entries WHERE clientId = ? AND saleId = ?
    ORDER BY at, rowid`;
  return getStatement(database, sql).all(clientId, id);
}

export function listClientHistory(database, clientId, { limit, offset }) {
  const sql = `SELECT ${COLUMNS} FROM history_entries WHERE clientId = ?
    ORDER BY at DESC, rowid DESC LIMIT ? OFFSET ?`;
  return getStatement(database, sql).all(clientId, limit, offset);
}
