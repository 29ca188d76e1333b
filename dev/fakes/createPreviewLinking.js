import { showDialog } from './systemOverlays';

/** Shows the URL and never navigates. The app is in the background until the dialog closes. */
export function createPreviewLinking({ appState }) {
  async function showOtherApp(url) {
    appState.setState('background');
    await showDialog({ title: 'Open in another app', text: url });
    appState.setState('active');
  }

  return {
    async openUrl(url) {
      // On a phone the call resolves first and the other app opens afterwards.
      setTimeout(() => showOtherApp(url));
      return true;
    },
  };
}
