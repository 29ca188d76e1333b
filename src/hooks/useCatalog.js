import { getCatalog, getCatalogSummary } from '@repositories/catalog';

import { useLocalQuery } from './useLocalQuery';

export function useCatalog() {
  return useLocalQuery(['catalog'], getCatalog);
}

export function useCatalogSummary() {
  return useLocalQuery(['catalogSummary'], getCatalogSummary);
}
