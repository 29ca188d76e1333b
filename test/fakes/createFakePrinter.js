/** Each "PDF" is a file in the fake `files` whose content is the HTML it was made from. */
export function createFakePrinter({ files }) {
  const createdPdfs = [];
  const previews = [];
  return {
    async createPdf(html) {
      const uri = files.writeCacheFile(`Print/${createdPdfs.length + 1}.pdf`, html);
      createdPdfs.push({ uri, html });
      return uri;
    },
    async previewPdf(uri) {
      previews.push({ uri, html: files.readFile(uri) });
    },

    createdPdfs,
    previews,
    getHtml: (uri) => files.readFile(uri),
  };
}
