export function createFakeSharing({ files }) {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    async shareFile(uri, { title }) {
      sharedFiles.push({ uri, title, html: files.readFile(uri) });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },

    sharedFiles,
    sharedTexts,
  };
}
