import { resubmitSignedSale } from '@repositories/signedSales';
import { listSyncItems, previewDiscard } from '@repositories/syncItems';
import {
  discardChanges,
  keepLocalChanges,
  retryAllRecords,
  retryRecord,
} from '@repositories/syncResolution';
import { AppError } from '@services/errors';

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

export function useKeepLocalChanges() {
  return useStoreAction(keepLocalChanges);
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
