import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but true instead of an error outside a screen: in a portal or on the lock. */
export function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ['focus', 'blur'].map((type) => navigation?.addListener(type, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
