import { createContext, use } from 'react';

export const FieldSequenceContext = createContext(null);

/** Returns `{ fieldLabels, registerField, focusField, scrollToView }` of the enclosing FormLayout. */
export function useFieldSequence() {
  return use(FieldSequenceContext);
}
