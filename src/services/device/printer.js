import { printAsync, printToFileAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };

// iOS rejects with this code when the user closes the preview without printing.
const DISMISSAL_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  /** Resolves to a URI in the cache, which the system may clear: move the file to keep it. */
  createPdf: async (html) => (await printToFileAsync({ html, ...A4_POINTS })).uri,

  async previewPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== DISMISSAL_CODE) throw error;
    }
  },
};
