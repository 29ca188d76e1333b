import { AppState } from 'react-native';

// iOS also reports 'unknown' during launch, and 'extension'.
const normalizeState = (state) => (['active', 'background'].includes(state) ? state : 'inactive');

export const appState = {
  getState: () => normalizeState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
