import { useState } from 'react';

const NO_FILTERS = { searchText: '', cityKey: null, ownerId: null };

/** New route parameters replace all filters, since the tab stays mounted between visits. */
export function useClientFilters(routeParams) {
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...routeParams });
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilters({ ...NO_FILTERS, ...routeParams });
  }
  return {
    ...filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
