// A saved change is on the server or visible in the Sync center, unless the user discarded it.
import assert from 'node:assert/strict';

import { carriesChange } from '../model/ledger';

function isOnServer(server, { recordId, field, value }) {
  const writes = server.selectAll('SELECT * FROM write_log WHERE recordId = ?', recordId);
  if (field === 'deleted' && writes.length === 0) return true;
  return writes.some((write) => write.field === field && write.newValue === value);
}

/** The user's own signature replaces a sale's other changes, and so does the server's status. */
function isSuperseded(ledger, { phone, recordId }) {
  return [...ledger.contracts, ...ledger.statusConflicts].some(
    (event) => event.saleId === recordId && event.phone === phone,
  );
}

/** Notes each conflict in which the server's status for a sale differs from the phone's. */
export function observeStatusConflicts({ ledger }, { phone, outcomes }) {
  for (const { operation, result } of outcomes) {
    if (operation.entity !== 'sale' || result.status !== 'conflict') continue;
    const { id: saleId, status } = result.serverRecord;
    const isCancelledHere = ledger.changes.some(
      (change) => change.phone === phone && change.recordId === saleId && change.field === 'status',
    );
    if (isCancelledHere || !['draft', 'proposal'].includes(status)) {
      ledger.statusConflicts.push({ phone, saleId });
    }
  }
}

/** After a restore, a new phone can resend only the old phone's contracts that it has downloaded. */
export function observeRestore({ ledger }, { phone, response }) {
  if (response.data.code !== 'server_restored') return;
  const documents = phone.selectAll('SELECT signature FROM sale_documents');
  const isRecoverable = (contract) =>
    contract.phone !== phone ||
    !contract.isFromOldPhone ||
    documents.some(({ signature }) => signature === contract.signature);
  ledger.contracts = ledger.contracts.filter(isRecoverable);
}

/** Holds once every phone has contacted the server since its last restore. */
export function checkDurability({ server, ledger, phones }) {
  const outboxes = new Map(phones.map((phone) => [phone, phone.listOperations()]));
  for (const change of ledger.changes) {
    const { phone, recordId, field, value } = change;
    assert.ok(
      isOnServer(server, change) ||
        outboxes.get(phone).some((operation) => carriesChange(operation, change)) ||
        isSuperseded(ledger, change),
      `durability: ${phone.name} lost ${field} = ${value} of record ${recordId}`,
    );
  }
  for (const { phone, signature } of ledger.contracts) {
    assert.ok(
      server.selectOne('SELECT 1 FROM sale_documents WHERE signature = ?', signature) ||
        outboxes.get(phone).some(({ payload }) => payload.signature === signature),
      `durability: ${phone.name} lost the contract with signature ${signature}`,
    );
  }
}
