import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useStore } from '@context/StoreContext';

const PAGE_SIZE = 40;

const flattenPages = (data) => data.pages.flat();

/**
 * Reads from the local database, and again after every commit. `load(store)` must not write, use
 * the network or return undefined.
 */
export function useLocalQuery(queryKey, load, options) {
  const store = useStore();
  return useQuery({ queryKey, queryFn: () => load(store), ...options });
}

/** Reads a list with `loadPage(store, { limit, offset })`. `data` holds the rows loaded so far. */
export function usePagedQuery(queryKey, loadPage) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(store, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
