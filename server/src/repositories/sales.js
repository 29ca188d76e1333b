import { getStatement } from '../database/statements.js';

export function hasSignedSale(database, clientId) {
  const sql = 'SELECT 1 FROM sales WHERE clientId = ? AND signedAt IS NOT NULL';
  return getStatement(database, sql).get(clientId) !== undefined;
}

export function isProposalNoTaken(database, proposalNo) {
  const sql = 'SELECT 1 FROM sales WHERE proposalNo = ?';
  return getStatement(database, sql).get(proposalNo) !== undefined;
}

export function findSaleDocument(database, saleId) {
  const sql = 'SELECT snapshot, signature FROM sale_documents WHERE saleId = ?';
  return getStatement(database, sql).get(saleId) ?? null;
}

export function insertSaleDocument(database, { saleId, snapshot, signature }) {
  const sql = 'INSERT INTO sale_documents (saleId, snapshot, signature) VALUES (?, ?, ?)';
  getStatement(database, sql).run(saleId, snapshot, signature);
}
