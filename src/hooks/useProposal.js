import { getProposal } from '@repositories/proposals';
import { updateSaleSchedule } from '@repositories/sales';
import { signSale } from '@repositories/signedSales';
import { generateProposal } from '@services/documents/salePdfs';
import { AppError } from '@services/errors';

import { useLocalQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';
import { useTranslation } from './useTranslation';

function useProposalQuery(queryName, saleId, options) {
  const { language } = useTranslation();
  const loadProposal = (store) => getProposal(store, { saleId, language });
  return useLocalQuery([queryName, saleId], loadProposal, options);
}

export function useProposal(saleId) {
  return useProposalQuery('proposal', saleId);
}

/** Reads the proposal once, so that a pull can neither change nor remove what is being signed. */
export function useFrozenProposal(saleId) {
  return useProposalQuery('frozenProposal', saleId, {
    enabled: (query) => query.state.data === undefined,
  });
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
