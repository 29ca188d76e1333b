import { createFakeAppState } from '../../test/fakes/createFakeAppState';

export function createPreviewAppState() {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );
  return appState;
}
