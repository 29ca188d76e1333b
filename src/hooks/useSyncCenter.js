import { useServices } from '@context/ServicesContext';
import { resubmitSignedSale } from '@repositories/signedSales';
import { listSyncItems, previewDiscard } from '@repositories/syncItems';
import {
  discardChanges,
  keepLocalChanges,
  retryAllRecords,
  retryRecord,
} from '@repositories/syncResolution';
import { AppError } from '@services/errors';

import { DOUBLE_TAP_WINDOW_MS } from './useDoubleTapWindow';
import { usePagedQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';

export function useSyncItems() {
  return usePagedQuery(['syncItems'], listSyncItems);
}

export function useRetryRecord() {
  return useStoreAction(retryRecord);
}

export function useRetryAllRecords() {
  return useStoreAction(retryAllRecords);
}

/**
 * One action for all conflicts on screen. A resolved card is replaced by the next one, so the action
 * stays locked for DOUBLE_TAP_WINDOW_MS: otherwise a double tap would resolve both.
 */
export function useConflictResolution() {
  const { clock } = useServices();
  const { runAction, isRunning } = useStoreAction((store, { side, entityId, serverVersion }) =>
    side === 'local'
      ? keepLocalChanges(store, { entityId, serverVersion })
      : discardChanges(store, entityId),
  );

  /** @param {'local' | 'server'} side The version that is kept. */
  function resolveConflict({ id, conflict }, { side, onResolved }) {
    const onSuccess = () => {
      onResolved();
      return new Promise((resolve) => clock.setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
    };
    return runAction(
      { side, entityId: id, serverVersion: conflict.serverRecord?.version },
      { onSuccess },
    );
  }

  return { resolveConflict, isResolving: isRunning };
}

export function usePreviewDiscard() {
  return useStoreAction(previewDiscard);
}

export function useDiscardChanges() {
  return useStoreAction(discardChanges);
}

export function useResubmitSignedSale() {
  return useStoreAction(resubmitSignedSale);
}

export function useForceCatalogRefresh() {
  return useStoreAction(async ({ syncEngine }) => {
    const { errorCode } = await syncEngine.forceCatalogRefresh();
    if (errorCode) throw new AppError(errorCode, `catalog refresh failed with ${errorCode}`);
  });
}
