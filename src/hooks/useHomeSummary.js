import { useCurrentUser } from '@context/StoreContext';
import { getHomeSummary } from '@repositories/homeSummary';

import { useLocalQuery } from './useLocalQuery';

export function useHomeSummary() {
  return useLocalQuery(['homeSummary', useCurrentUser().role], getHomeSummary);
}
