import { useCurrentUser } from '@context/StoreContext';
import { getHomeSummary } from '@repositories/homeSummary';

import { useFocusedQuery } from './useFocusedQuery';

export function useHomeSummary() {
  return useFocusedQuery(['homeSummary', useCurrentUser().role], getHomeSummary);
}
