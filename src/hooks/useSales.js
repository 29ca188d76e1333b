import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStore } from '@context/StoreContext';
import { getContractDelivery, getSaleDetail } from '@repositories/saleDetails';
import {
  listSales,
  listSalesAwaitingDecision,
  summarizeDecisionQueue,
} from '@repositories/saleLists';
import { cancelSale, findOrCreateReplacementSale } from '@repositories/sales';
import { decideSale } from '@sync/decisions';
import { downloadSaleDocument } from '@sync/downloads';

import { useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';
import { useIsOnline } from './useSync';
import { useTranslation } from './useTranslation';

export function useSaleList(filters) {
  return usePagedQuery(['sales', filters], (store, page) =>
    listSales(store, { ...filters, ...page }),
  );
}

export function useDecisionQueue() {
  return usePagedQuery(['decisionQueue'], listSalesAwaitingDecision);
}

export function useDecisionQueueSummary() {
  return useLocalQuery(['decisionQueueSummary'], summarizeDecisionQueue);
}

export function useSaleDetail(saleId) {
  const { language } = useTranslation();
  return useLocalQuery(['saleDetail', saleId], (store) =>
    getSaleDetail(store, { saleId, language }),
  );
}

export function useContractDelivery(saleId) {
  return useLocalQuery(['contractDelivery', saleId], (store) => getContractDelivery(store, saleId));
}

/** Downloads a contract when the caller mounts online, and again on each reconnection. */
export function useContractDownload(saleId) {
  const store = useStore();
  const isOnline = useIsOnline();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (id) => downloadSaleDocument(store, id),
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (isOnline) mutate(saleId);
  }, [isOnline, mutate, saleId]);

  // After a success the caller is still mounted until its query has read the stored contract.
  return { isDownloading: isPending || isSuccess, downloadContract: () => mutate(saleId) };
}

export function useCancelSale() {
  return useStoreAction(cancelSale);
}

export function useReplaceSale() {
  return useStoreAction(findOrCreateReplacementSale);
}

export function useDecideSale() {
  return useStoreAction(decideSale);
}
