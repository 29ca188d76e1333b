import { useServices } from '@context/ServicesContext';
import { getOrCreatePdf } from '@services/documents/salePdfs';

import { useStoreAction } from './useStoreAction';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** @param {import('@services/documents/salePdfs').SaleDocument} document */
export function useSalePdf(document) {
  const { printer, sharing } = useServices();
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  const { runAction, isRunning } = useStoreAction(getOrCreatePdf);
  const title = t(`sales.documents.${document.kind}.title`);

  function openPdf(openUri) {
    const onError = () => showErrorMessage(t('sales.documents.openFailed'));
    return runAction(document, { onSuccess: openUri, onError });
  }

  return {
    previewPdf: () => openPdf((uri) => printer.previewPdf(uri)),
    sharePdf: () => openPdf((uri) => sharing.shareFile(uri, { title })),
    isOpening: isRunning,
  };
}
