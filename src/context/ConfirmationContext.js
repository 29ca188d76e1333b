import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves with true if the user confirms. `cancelLabel: null` makes it a one-button alert.
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
