import { useEffect, useRef, useState } from 'react';

import { useCurrentUser } from '@context/StoreContext';

/**
 * Holds the filters of a tab's list, and scrolls `listRef` to the top when they change. The tab stays
 * mounted, so new `routeParams` replace every filter: the list then matches the count that opened it.
 */
export function useListFilters(emptyFilters, routeParams) {
  const { role } = useCurrentUser();
  const listRef = useRef(null);
  const [filters, setFilters] = useState({ ...emptyFilters, ...routeParams });
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilters({ ...emptyFilters, ...routeParams });
  }
  // After a demotion the filter by rep has no control that could clear it.
  if (role !== 'supervisor' && filters.ownerId) setFilters({ ...filters, ownerId: null });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return {
    listRef,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(emptyFilters),
  };
}
