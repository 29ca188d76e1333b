import { useId } from 'react';

import { getProposal } from '@repositories/proposals';
import { updateSaleSchedule } from '@repositories/sales';
import { signSale } from '@repositories/signedSales';
import { generateProposal } from '@services/documents/salePdfs';
import { AppError } from '@services/errors';

import { usePriceQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';
import { useTranslation } from './useTranslation';

function useProposalQuery(queryKey, saleId, options) {
  const { language } = useTranslation();
  return usePriceQuery(queryKey, (store) => getProposal(store, { saleId, language }), options);
}

export function useProposal(saleId) {
  return useProposalQuery(['proposal', saleId], saleId);
}

/**
 * `query` reads the proposal once, so no commit can alter what the holder reads or signs.
 * `isSignable` becomes false when that proposal is outdated, regenerated, closed or removed.
 */
export function useFrozenProposal(saleId) {
  const query = useProposalQuery(['frozenProposal', saleId, useId()], saleId, {
    enabled: ({ state }) => state.data === undefined,
  });
  const { data: latestProposal = query.data, isError } = useProposal(saleId);
  const isSignable =
    query.isSuccess &&
    !isError &&
    query.data.isSignable &&
    latestProposal.isSignable &&
    latestProposal.sale.snapshot === query.data.sale.snapshot;
  return { query, isSignable };
}

export function useUpdateSaleSchedule() {
  return useStoreAction(updateSaleSchedule);
}

export function useGenerateProposal() {
  const { language } = useTranslation();
  return useStoreAction((store, saleId) => generateProposal(store, { saleId, language }));
}

async function captureAndSignSale(store, { sale, canvasRef }) {
  const { base64, hasInk } = await store.services.signatureCapture.capturePng(canvasRef);
  if (!hasInk) throw new AppError('signature_blank', `the capture for sale ${sale.id} has no ink`);
  await signSale(store, { sale, signature: base64 });
}

export function useSignSale() {
  return useStoreAction(captureAndSignSale);
}
