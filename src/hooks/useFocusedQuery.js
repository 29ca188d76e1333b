import { useIsFocused } from '@react-navigation/native';

import { useLocalQuery } from './useLocalQuery';

/**
 * `useLocalQuery` for a screen that stays mounted below others. It does not reload after their
 * commits, but once, when it regains the focus.
 */
export function useFocusedQuery(queryKey, load) {
  return useLocalQuery(queryKey, load, { enabled: useIsFocused() });
}
