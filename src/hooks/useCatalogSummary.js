import { getCatalogSummary } from '@repositories/catalog';

import { useLocalQuery } from './useLocalQuery';

export function useCatalogSummary() {
  return useLocalQuery(['catalogSummary'], getCatalogSummary);
}
