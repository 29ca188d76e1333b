import { useEffect, useRef, useState } from 'react';

/**
 * Holds the filters of a tab's list, and scrolls `listRef` to the top when they change. The tab stays
 * mounted, so new `routeParams` replace every filter: the list then matches the count that opened it.
 */
export function useListFilters(emptyFilters, routeParams) {
  const listRef = useRef(null);
  const [filters, setFilters] = useState({ ...emptyFilters, ...routeParams });
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilters({ ...emptyFilters, ...routeParams });
  }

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
