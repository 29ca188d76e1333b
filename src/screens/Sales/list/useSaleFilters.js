import { useState } from 'react';

function buildFilters({ status = null, ownerId = null } = {}) {
  return { search: '', period: null, status, ownerId };
}

/** New route parameters replace every filter, so the list matches the count that led to it. */
export function useSaleFilters(routeParameters) {
  const [filters, setFilters] = useState(() => buildFilters(routeParameters));
  const [appliedParameters, setAppliedParameters] = useState(routeParameters);
  if (routeParameters !== appliedParameters) {
    setAppliedParameters(routeParameters);
    setFilters(buildFilters(routeParameters));
  }
  return {
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(buildFilters()),
  };
}
