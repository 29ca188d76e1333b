import { storeServerRecords } from '@repositories/serverCopies';
import { runTransaction } from '@repositories/transaction';

/**
 * Sends a supervisor's decision at once, outside the outbox, and stores the decided sale.
 *
 * @param {{ saleId: string, decision: 'approve' | 'reject', reason?: string }} decision
 */
export async function decideSale(store, decision) {
  try {
    const sale = await store.api.decideSale(decision);
    await runTransaction(store, (store) => storeServerRecords(store, { sale: [sale] }));
  } finally {
    // Pulls the history entry or, after a refusal or a lost response, the sale's actual status.
    store.syncEngine.syncIfOnline();
  }
}
