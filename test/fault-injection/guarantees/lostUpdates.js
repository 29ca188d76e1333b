// Nobody's edit is overwritten without a user choosing that.
import assert from 'node:assert/strict';

/** Each text on the server is replaced only by a user who had it on screen when saving. */
export function checkOverwrites({ server, ledger }) {
  const writes = server.selectAll('SELECT * FROM write_log WHERE oldValue IS NOT NULL');
  for (const { oldValue, newValue } of writes) {
    const author = ledger.authorsByText.get(newValue);
    assert.ok(
      !author || author.seenValues.has(oldValue),
      `lost update: "${newValue}" replaced "${oldValue}", which its author never saw`,
    );
  }
}

/** Only a signature is accepted on top of another version than the one that it was made on. */
export function checkVersions({ ledger }, { outcomes }) {
  for (const { operation, result } of outcomes) {
    const isFirstAcceptance = result.status === 'ok' && !ledger.receipts.has(operation.id);
    if (!isFirstAcceptance || operation.payload.status === 'signed') continue;
    const { entity, baseVersion } = operation;
    assert.equal(
      result.version,
      baseVersion + 1,
      `lost update: ${entity} went from baseVersion ${baseVersion} to version ${result.version}`,
    );
  }
}
