import { createSyncEngine } from '@sync/syncEngine';

import { createDataApi } from './api/dataApi';
import { openDatabase } from './database/openDatabase';

export function getDatabaseName(userId) {
  return `soleira-${userId}.db`;
}

/**
 * Opens one user's database, API client and sync engine. The result is the `store` that every
 * repository and sync function takes as its first parameter. The caller starts the sync engine.
 */
export async function openUserStore(services, session) {
  const { user, databaseKey, onUserChanged } = session;
  const { sqlite } = services;
  const database = await openDatabase({ sqlite, name: getDatabaseName(user.id), key: databaseKey });
  const store = {
    user,
    services,
    database,
    api: createDataApi(services, session),
    notifyEnqueued: () => store.syncEngine.scheduleSyncAfterWrite(),
    async updateUser(currentUser) {
      store.user = currentUser;
      await onUserChanged(currentUser);
    },
    /** A response that arrives afterwards cannot be stored. */
    async close() {
      store.syncEngine.stop();
      store.api.close();
      await database.close();
    },
  };
  store.syncEngine = createSyncEngine(store);
  return store;
}
