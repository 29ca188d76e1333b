import {
  deleteExpiredOperations,
  requeueAcknowledgedOperations,
} from '@repositories/acknowledgedOperations';
import { markAllRecordsUnconfirmed, resetVersions } from '@repositories/recordRemoval';
import { saveSettings } from '@repositories/settings';
import { getCurrentInstant } from '@repositories/time';
import { runTransaction } from '@repositories/transaction';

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
  await resetVersions(store);
  await saveSettings(store, { epoch });
  await startFullPull(store);
}

const RECOVERY_BY_ERROR_CODE = { scope_changed: startFullPull, server_restored: startReplay };

async function exchangeRecords(store, reportProgress, recoveryCount = 0) {
  try {
    const pushError = await pushOutbox(store, reportProgress);
    await pullChanges(store, reportProgress);
    return { pushError };
  } catch (error) {
    const startRecovery = RECOVERY_BY_ERROR_CODE[error.code];
    if (!startRecovery || recoveryCount === MAX_RECOVERY_COUNT) throw error;
    await runTransaction(store, (store) => startRecovery(store, error));
    return exchangeRecords(store, reportProgress, recoveryCount + 1);
  }
}

/** Runs one push, pull, catalogue check and document prefetch. Rejects if any of them failed. */
export async function runSyncCycle(store, { forceCatalog, reportProgress, shouldYield }) {
  const { pushError } = await exchangeRecords(store, reportProgress);
  reportProgress({ phase: 'catalog' });
  await refreshCatalog(store, forceCatalog);
  if (pushError) throw pushError;

  await runTransaction(store, async (store) => {
    await saveSettings(store, { lastSyncAt: getCurrentInstant(store) });
    await deleteExpiredOperations(store);
  });
  await prefetchSaleDocuments(store, { reportProgress, shouldYield });
}
