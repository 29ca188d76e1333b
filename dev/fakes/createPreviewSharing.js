import { showDialog } from './systemOverlays';

export function createPreviewSharing({ printer }) {
  return {
    shareFile: (uri, { title }) =>
      showDialog({
        title: 'Share file',
        text: `${title}\n${uri.split('/').at(-1)}`,
        actions: [{ label: 'Open', onPress: () => printer.previewPdf(uri) }],
      }),
    shareText: (text) => showDialog({ title: 'Share text', text }),
  };
}
