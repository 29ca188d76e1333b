import { PAGE_POINTS } from '@soleira/domain/documents';
import { printAsync, printToFileAsync } from 'expo-print';

const { width, height, margin } = PAGE_POINTS;

const PDF_OPTIONS = {
  width,
  height,
  // iOS only: Android takes the margins from the HTML's @page rule.
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  // Android only: the system font scale would otherwise change the page layout.
  textZoom: 100,
};

// iOS rejects with this code when the user closes the preview without printing.
const DISMISSAL_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  /** Resolves to a URI in the cache, which the system may clear: move the file to keep it. */
  createPdf: async (html) => (await printToFileAsync({ html, ...PDF_OPTIONS })).uri,

  async previewPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== DISMISSAL_CODE) throw error;
    }
  },
};
