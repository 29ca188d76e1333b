import { useStore } from '@context/StoreContext';

import { useAction } from './useAction';

/** `useAction` for a repository function, which is called as `performAction(store, input)`. */
export function useStoreAction(performAction) {
  const store = useStore();
  return useAction((input) => performAction(store, input));
}
