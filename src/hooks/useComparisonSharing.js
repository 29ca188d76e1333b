import { formatComparisonText, renderComparisonHtml } from '@soleira/domain/documents';

import { useStore } from '@context/StoreContext';
import { getClientDirectory, QUICK_QUOTE_DIRECTORY_NAME } from '@repositories/documentFiles';

import { useAction } from './useAction';
import { useTranslation } from './useTranslation';

/** Returns `useAction`'s result, whose input is the format: 'pdf' or 'text'. */
export function useComparisonSharing(comparison) {
  const store = useStore();
  const { t, language } = useTranslation();
  const { files, printer, sharing } = store.services;
  const content = { ...comparison, repName: store.user.name, language };

  async function createPdf() {
    const temporaryUri = await printer.createPdf(renderComparisonHtml(content));
    const directory = getClientDirectory(store, comparison.clientId ?? QUICK_QUOTE_DIRECTORY_NAME);
    const relativePath = `${directory}/${t('simulation.share.fileName')}.pdf`;
    await files.moveFile(temporaryUri, relativePath);
    return files.getUri(relativePath);
  }

  return useAction(async (format) => {
    if (format === 'text') return sharing.shareText(formatComparisonText(content));
    return sharing.shareFile(await createPdf(), { title: t('simulation.share.title') });
  });
}
