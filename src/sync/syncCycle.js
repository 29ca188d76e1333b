import { requeueAcknowledgedOperations } from '@repositories/acknowledgedOperations';
import { listSendableOperations } from '@repositories/outboxDelivery';
import { markAllRecordsUnconfirmed, resetVersions } from '@repositories/recordRemoval';
import { saveSettings } from '@repositories/settings';
import { getCurrentInstant, getCurrentTimeMs } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';
import { markContractsUnconfirmed } from '@repositories/unconfirmedContracts';

import { prefetchSaleDocuments, refreshCatalog } from './downloads';
import { pullChanges } from './pull';
import { pushOutbox } from './push';

// Enough for a restore and a scope change in one cycle.
const MAX_RECOVERY_COUNT = 2;

async function startFullPull(store) {
  await markAllRecordsUnconfirmed(store);
  await saveSettings(store, { cursor: null });
}

async function startReplay(store, { epoch }) {
  await requeueAcknowledgedOperations(store);
  await markContractsUnconfirmed(store);
  await resetVersions(store);
  await saveSettings(store, { epoch });
  await startFullPull(store);
}

const RECOVERY_BY_ERROR_CODE = {
  invalid_cursor: startFullPull,
  scope_changed: startFullPull,
  server_restored: startReplay,
};

/**
 * Pushes and pulls until no operation is due. A successful pull shows that the server is reachable,
 * so a push that stopped early continues, and failing operations cannot starve the rest.
 *
 * @returns {Promise<Error | null>} The last push failure, which is already recorded in the outbox.
 */
async function exchangeRecords(store, reportProgress) {
  const startTimeMs = getCurrentTimeMs(store);
  let pushError = null;
  do {
    pushError = (await pushOutbox(store, reportProgress, startTimeMs)) ?? pushError;
    await pullChanges(store, reportProgress);
  } while ((await listSendableOperations(store, startTimeMs)).length > 0);
  return pushError;
}

async function runWithRecovery(store, task, recoveryCount = 0) {
  try {
    return await task();
  } catch (error) {
    const startRecovery = RECOVERY_BY_ERROR_CODE[error.code];
    if (!startRecovery || recoveryCount === MAX_RECOVERY_COUNT) throw error;
    await runTransaction(store, (store) => startRecovery(store, error));
    return runWithRecovery(store, task, recoveryCount + 1);
  }
}

/** Runs one push, pull, catalogue check and document prefetch. Rejects if any of them failed. */
export async function runSyncCycle(store, { forceCatalog, reportProgress, shouldYield }) {
  const pushError = await runWithRecovery(store, () => exchangeRecords(store, reportProgress));
  reportProgress({ phase: 'catalog' });
  await refreshCatalog(store, forceCatalog);
  if (pushError) throw pushError;

  await saveSettings(store, { lastSyncAt: getCurrentInstant(store) });
  await prefetchSaleDocuments(store, { reportProgress, shouldYield });
}
