import { ENTITIES, ENTITY_NAMES } from '@soleira/domain';

import { deleteExpiredOperations } from '@repositories/acknowledgedOperations';
import { deleteOrphanedFiles } from '@repositories/documentFiles';
import { listMissingRecordIds, requeueDependentOperations } from '@repositories/outboxDelivery';
import {
  confirmRecords,
  deleteUnconfirmedRecords,
  hasUnconfirmedRecords,
  removeClients,
} from '@repositories/recordRemoval';
import { storeServerRecords } from '@repositories/serverCopies';
import { getSetting, saveSettings } from '@repositories/settings';
import { runTransaction } from '@repositories/transaction';
import { enqueueMissingContracts } from '@repositories/unconfirmedContracts';

import { refreshProfile } from './downloads';

/** Commits the page together with its cursor, and returns the number of records in it. */
async function storePage(store, page, { isFullPull, missingRecordIds }) {
  const recordsByEntity = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, page[ENTITIES[entity].collection]]),
  );
  const recordIds = Object.values(recordsByEntity).flatMap((records) =>
    records.map(({ id }) => id),
  );
  await runTransaction(store, async (store) => {
    await removeClients(store, page.removedClientIds);
    await storeServerRecords(store, recordsByEntity);
    await requeueDependentOperations(
      store,
      recordIds.filter((id) => missingRecordIds.has(id)),
    );
    if (isFullPull) await confirmRecords(store, recordIds);
    if (isFullPull && !page.hasMore) await deleteUnconfirmedRecords(store);
    await saveSettings(store, { cursor: page.cursor, epoch: page.epoch });
  });
  if (page.removedClientIds.length > 0) await deleteOrphanedFiles(store);
  return recordIds.length;
}

async function finishPull(store, { serverTimeMs }) {
  await runTransaction(store, async (store) => {
    await enqueueMissingContracts(store);
    if (serverTimeMs !== null) await deleteExpiredOperations(store, serverTimeMs);
  });
  await deleteOrphanedFiles(store);
}

/** Unlike `Promise.all`, it leaves nothing running when it rejects. */
async function awaitAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

export async function pullChanges(store, reportProgress) {
  const cursor = await getSetting(store, 'cursor');
  const epoch = await getSetting(store, 'epoch');
  const isFullPull = await hasUnconfirmedRecords(store);
  const missingRecordIds = await listMissingRecordIds(store);
  let page = await store.api.getChanges({ cursor, epoch });
  // A role or team change invalidates the cursor, so the profile cannot change while it is valid.
  if (cursor === null) await refreshProfile(store);

  let completedCount = 0;
  while (page) {
    // The next page downloads while this one is written.
    const [recordCount, nextPage] = await awaitAll([
      storePage(store, page, { isFullPull, missingRecordIds }),
      page.hasMore ? store.api.getChanges(page) : null,
    ]);
    completedCount += recordCount;
    reportProgress({ phase: 'pull', completedCount });
    if (!nextPage) await finishPull(store, page);
    page = nextPage;
  }
}
