import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves with true if the user confirms. `cancelLabel: null` makes it a one-button alert. The
 * question is cancelled when the calling screen loses the focus.
 */
export function useConfirmation() {
  const askConfirmation = use(ConfirmationContext);
  const navigation = use(NavigationContext);
  return useCallback(
    (options) => askConfirmation({ ...options, navigation }),
    [askConfirmation, navigation],
  );
}
