import { createFakeNetwork } from '../../test/fakes/createFakeNetwork';

export function createPreviewNetwork() {
  const network = createFakeNetwork({ isConnected: navigator.onLine });
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}
