import { useSyncExternalStore } from 'react';

import { useServices } from '@context/ServicesContext';

/** @returns {'active' | 'inactive' | 'background'} */
export function useAppState() {
  const { subscribe, getState } = useServices().appState;
  return useSyncExternalStore(subscribe, getState);
}
