import { createFakePrinter } from '../../test/fakes/createFakePrinter';

// Applies on screen only, so printing the tab gives the document's own A4 pages.
const SHEET_STYLE = `<style media="screen">
  html { background: #525659; }
  body {
    width: 210mm; min-height: 297mm; margin: 16px auto;
    background: #fff; box-shadow: 0 2px 12px #0008;
  }
</style>`;

/** Opens a document's HTML in a new tab, in place of the phone's PDF preview. */
export function createPreviewPrinter({ files }) {
  return {
    createPdf: createFakePrinter({ files }).createPdf,
    async previewPdf(uri) {
      const blob = new Blob([files.readFile(uri), SHEET_STYLE], {
        type: 'text/html;charset=utf-8',
      });
      window.open(URL.createObjectURL(blob));
    },
  };
}
