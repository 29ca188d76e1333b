import { useSyncExternalStore } from 'react';

import { useServices } from '@context/ServicesContext';

export function useIsAppActive() {
  const { subscribe, getState } = useServices().appState;
  return useSyncExternalStore(subscribe, getState) === 'active';
}
