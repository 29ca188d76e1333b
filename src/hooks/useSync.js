import { useSyncExternalStore } from 'react';

import { useStore } from '@context/StoreContext';
import { countUnsyncedRecords } from '@repositories/outbox';
import { getSetting } from '@repositories/settings';
import { listUnsyncedContracts } from '@repositories/unsyncedContracts';

import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';
import { useToast } from './useToast';

/** @returns {import('@sync/syncEngine').SyncStatus} */
export function useSyncStatus() {
  const { subscribe, getStatus } = useStore().syncEngine;
  return useSyncExternalStore(subscribe, getStatus);
}

/** Unlike `useSyncStatus`, it does not re-render its caller with each progress update. */
export function useIsOnline() {
  const { subscribe, getStatus } = useStore().syncEngine;
  return useSyncExternalStore(subscribe, () => getStatus().isOnline);
}

export function useUnsyncedCounts() {
  return useLocalQuery(['unsyncedCounts'], countUnsyncedRecords);
}

export function useUnsyncedContracts() {
  return useLocalQuery(['unsyncedContracts'], listUnsyncedContracts);
}

export function useLastSyncAt() {
  return useLocalQuery(['lastSyncAt'], (store) => getSetting(store, 'lastSyncAt'));
}

/** Serves "Sync now" and pull to refresh. A failure is shown in a toast. */
export function useManualSync() {
  const { syncEngine } = useStore();
  const { showError } = useToast();
  const { runAction, isRunning } = useAction(async () => {
    const { errorCode } = await syncEngine.syncNow();
    if (errorCode) showError({ code: errorCode });
  });
  return { syncNow: () => runAction(), isRunning };
}
