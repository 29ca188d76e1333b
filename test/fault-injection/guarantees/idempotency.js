// An operation takes effect once, however often it is sent, and a sale gets one number.
import assert from 'node:assert/strict';

/** Until a restore, an operation that the server has accepted always gets the same result. */
export function checkReceipts({ ledger }, { response, outcomes }) {
  const epoch = response.headers['server-epoch'];
  for (const { operation, result } of outcomes) {
    const receipt = ledger.receipts.get(operation.id);
    if (receipt?.epoch === epoch) {
      const message = `idempotency: a resent ${operation.entity} operation got another result`;
      assert.deepEqual(result, receipt.result, message);
    }
    if (result.status === 'ok') ledger.receipts.set(operation.id, { epoch, result });
  }
}

/** With empty outboxes, each signature is one sale, as signed, with the only number it ever had. */
export function checkSignedSales({ server, ledger }) {
  for (const { phone, signature, snapshot, proposalNumbers } of ledger.contracts) {
    const sales = server.selectAll(
      `SELECT sales.*, document.snapshot AS signedSnapshot,
         (SELECT count(*) FROM history_entries WHERE saleId = sales.id AND outcome = 'submitted') AS submissionCount
       FROM sale_documents AS document JOIN sales ON sales.id = document.saleId WHERE signature = ?`,
      signature,
    );
    assert.equal(sales.length, 1, `idempotency: ${sales.length} sales have signature ${signature}`);
    const [sale] = sales;
    const numbers = [...new Set([...proposalNumbers, sale.proposalNo])];
    assert.match(numbers.join(), /^\d{4}-\d{8}$/, `idempotency: one sale had numbers ${numbers}`);
    assert.equal(sale.submissionCount, 1, `idempotency: ${sale.submissionCount} submitted entries`);
    assert.deepEqual(
      [sale.ownerId, sale.signedSnapshot, sale.monthlyTotalCents],
      [phone.userId, snapshot, JSON.parse(snapshot).monthlyTotalCents],
      `durability: the owner, snapshot or total of sale ${sale.id} differs from the signed one`,
    );
  }
}
