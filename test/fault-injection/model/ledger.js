// What each user saved, saw and chose to give up. The guarantees compare this record, kept outside
// the app, with the databases and the HTTP traffic.

export function createLedger() {
  return {
    /** Record ids in order of creation. Ids are random, so this order makes a seed repeatable. */
    recordIds: [],
    /** `{ phone, clientId, recordId, field, value }` for each change that must not be lost. */
    changes: [],
    /** `{ phone, saleId, signature, snapshot, proposalNumbers }` for each signature taken. */
    contracts: [],
    /** `{ phone, saleId }` for each conflict that the server's status settles. */
    statusConflicts: [],
    /** The author of each unique text that a user typed. */
    authorsByText: new Map(),
    /** The `ok` results that the server has sent, by operation id. */
    receipts: new Map(),
    uniqueNumber: 0,
  };
}

export function getUniqueNumber(ledger) {
  ledger.uniqueNumber += 1;
  return ledger.uniqueNumber;
}

/** @param {{ name: string, seenValues: Set }} author */
export function createUniqueText(ledger, author) {
  const text = `Text ${getUniqueNumber(ledger)} by ${author.name}`;
  ledger.authorsByText.set(text, author);
  author.seenValues.add(text);
  return text;
}

/** The user had `record` on screen while saving, and so chose to overwrite its values. */
export function markSeen(author, record) {
  Object.values(record).forEach((value) => author.seenValues.add(value));
}

export function forgetChanges(ledger, predicate) {
  ledger.changes = ledger.changes.filter((change) => !predicate(change));
}

/** A user's change supersedes their earlier one to that field, and a delete supersedes all edits. */
export function recordChange(ledger, phone, record, field = 'id', value = record.id) {
  forgetChanges(
    ledger,
    (change) =>
      change.phone === phone &&
      change.recordId === record.id &&
      (change.field === field || field === 'deleted'),
  );
  const clientId = record.clientId ?? record.id;
  ledger.changes.push({ phone, clientId, recordId: record.id, field, value });
  if (field === 'id') ledger.recordIds.push(record.id);
}

export function carriesChange(operation, { recordId, field, value }) {
  if (operation.entityId !== recordId) return false;
  if (field === 'id') return true;
  return field === 'deleted' ? operation.kind === 'delete' : operation.payload[field] === value;
}

/** Notes the number that `phone` now shows on each contract that it signed. */
export function observeProposalNumbers(ledger, phone) {
  const contracts = ledger.contracts.filter((contract) => contract.phone === phone);
  if (contracts.length === 0) return;
  const sales = phone.selectAll(
    'SELECT signature, proposalNo FROM sales JOIN sale_documents USING (contentHash) WHERE proposalNo IS NOT NULL',
  );
  for (const { signature, proposalNo } of sales) {
    contracts.find((contract) => contract.signature === signature)?.proposalNumbers.add(proposalNo);
  }
}

/** Selects one of `records`, or undefined if there is none. */
export function chooseRecord(ledger, records, choice) {
  const candidates = ledger.recordIds.flatMap((id) => records.find((row) => row.id === id) ?? []);
  return candidates[choice % candidates.length];
}
