import { countUnsyncedRecords } from '@repositories/outbox';

import { openUserStore } from '../userStore';
import { startAutoLock } from './autoLock';
import { loadOfflineWindow } from './offlineWindow';
import { createSessionStorage } from './sessionStorage';
import { loadUnlockGuard } from './unlockGuard';

/**
 * Opens everything that belongs to one signed-in account. Sync and the timers wait for `start`, and
 * nothing is stored or reported after `close`.
 */
export async function openSession(services, { user, token }) {
  const storage = createSessionStorage(services);
  const unlockGuard = await loadUnlockGuard(services, user.id);
  const offlineWindow = await loadOfflineWindow(services);
  let listeners = null;
  let stopAutoLock = null;

  const store = await openUserStore(services, {
    user,
    token,
    databaseKey: await storage.getDatabaseKeyItem(user.id).read(),
    onAuthenticated: offlineWindow.renew,
    onUnauthorized: () => listeners?.onEnded('unauthorized'),
    async onUserChanged(currentUser) {
      if (!listeners) return;
      listeners.onUserChanged(currentUser);
      await storage.account.write({ user: currentUser, token });
    },
  });

  return {
    token,
    store,
    unlockGuard,
    isExpired: offlineWindow.isExpired,
    countUnsyncedItems: async () => (await countUnsyncedRecords(store)).totalCount,

    /** @param {{ onEnded: Function, onLockTimeout: Function, onUserChanged: Function }} handlers */
    start(handlers) {
      listeners = handlers;
      offlineWindow.start(() => handlers.onEnded('expired'));
      stopAutoLock = startAutoLock(services, handlers.onLockTimeout);
      store.syncEngine.start();
    },

    close() {
      listeners = null;
      offlineWindow.stop();
      stopAutoLock?.();
      return store.close();
    },
  };
}
