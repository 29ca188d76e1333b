import { ENTITIES, ENTITY_NAMES } from '@soleira/domain';

import { deleteOrphanedFiles } from '@repositories/documentFiles';
import {
  confirmRecords,
  deleteUnconfirmedRecords,
  hasUnconfirmedRecords,
  removeClients,
} from '@repositories/recordRemoval';
import { storeServerRecords } from '@repositories/serverCopies';
import { getSetting, saveSettings } from '@repositories/settings';
import { runTransaction } from '@repositories/transaction';

import { refreshProfile } from './downloads';

/** Commits the page together with its cursor, and returns the number of records in it. */
async function storePage(store, page, isFullPull) {
  const recordsByEntity = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, page[ENTITIES[entity].collection]]),
  );
  const recordIds = Object.values(recordsByEntity).flatMap((records) =>
    records.map(({ id }) => id),
  );
  await runTransaction(store, async (store) => {
    await removeClients(store, page.removedClientIds);
    await storeServerRecords(store, recordsByEntity);
    if (isFullPull) await confirmRecords(store, recordIds);
    if (isFullPull && !page.hasMore) await deleteUnconfirmedRecords(store);
    await saveSettings(store, { cursor: page.cursor, epoch: page.epoch });
  });
  if (page.removedClientIds.length > 0 || !page.hasMore) await deleteOrphanedFiles(store);
  return recordIds.length;
}

export async function pullChanges(store, reportProgress) {
  const cursor = await getSetting(store, 'cursor');
  const epoch = await getSetting(store, 'epoch');
  const isFullPull = await hasUnconfirmedRecords(store);
  let page = await store.api.getChanges({ cursor, epoch });
  // A role or team change invalidates the cursor, so the profile cannot change while it is valid.
  if (cursor === null) await refreshProfile(store);

  let recordCount = 0;
  while (page) {
    // The next page downloads while this one is written.
    const [stored, next] = await Promise.allSettled([
      storePage(store, page, isFullPull),
      page.hasMore ? store.api.getChanges(page) : null,
    ]);
    const failure = [stored, next].find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    recordCount += stored.value;
    reportProgress({ phase: 'pull', completedCount: recordCount });
    page = next.value;
  }
}
