// With empty outboxes, every phone equals the server within its scope.
import assert from 'node:assert/strict';

import { LOGGED_COLUMNS } from '../model/writeLog';
import { VISIBLE_CLIENT_IDS } from './isolation';

function assertSameRows(description, phoneRows, serverRows) {
  assert.equal(
    phoneRows.length,
    serverRows.length,
    `convergence: ${description} has ${phoneRows.length} rows, expected ${serverRows.length}`,
  );
  for (const [index, serverRow] of serverRows.entries()) {
    for (const [column, value] of Object.entries(phoneRows[index])) {
      if (value === serverRow[column]) continue;
      assert.fail(
        `convergence: ${description}.${column} is ${value}, expected ${serverRow[column]}`,
      );
    }
  }
}

function checkRecords(server, phone, table) {
  const clientColumn = table === 'clients' ? 'id' : 'clientId';
  const serverRows = server
    .selectAll(
      `SELECT * FROM ${table} WHERE ${clientColumn} IN (${VISIBLE_CLIENT_IDS}) ORDER BY id`,
      phone.userId,
    )
    .map((row) => (phone.name === 'supervisor' ? row : { ...row, reviewFlags: null }));
  const phoneRows = phone.selectAll(`SELECT * FROM ${table} ORDER BY id`);
  assertSameRows(`${phone.name} ${table}`, phoneRows, serverRows);
}

function checkDocuments(server, phone) {
  const phoneRows = phone.selectAll(
    `SELECT signature, document.snapshot
     FROM sales JOIN sale_documents AS document USING (contentHash) ORDER BY id`,
  );
  const serverRows = server.selectAll(
    `SELECT document.* FROM sales JOIN sale_documents AS document ON saleId = id
     WHERE clientId IN (${VISIBLE_CLIENT_IDS}) ORDER BY id`,
    phone.userId,
  );
  assertSameRows(`${phone.name} sale_documents`, phoneRows, serverRows);
}

function checkCatalog(server, phone) {
  assertSameRows(
    `${phone.name} catalog`,
    phone.selectAll(
      "SELECT value ->> 'catalogVersion' AS version FROM settings WHERE key = 'catalog'",
    ),
    server.selectAll('SELECT max(catalogVersion) AS version FROM catalog_versions'),
  );
}

export function checkConvergence({ server, phones }) {
  for (const phone of phones) {
    for (const table of Object.keys(LOGGED_COLUMNS)) checkRecords(server, phone, table);
    // A supervisor prefetches only recent documents, and the model's clocks jump.
    if (phone.name !== 'supervisor') checkDocuments(server, phone);
    checkCatalog(server, phone);
  }
}
