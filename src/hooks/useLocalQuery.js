import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useStore } from '@context/StoreContext';

import { useIsScreenFocused } from './useIsScreenFocused';

const PAGE_SIZE = 40;

const flattenPages = (data) => data.pages.flat();

/**
 * Reads from the local database, and again after every commit. A screen that is not focused reads
 * again only when it regains the focus. `load(store)` must not write, use the network or return
 * undefined.
 */
export function useLocalQuery(queryKey, load, options) {
  const store = useStore();
  const enabled = useIsScreenFocused();
  return useQuery({ queryKey, queryFn: () => load(store), enabled, ...options });
}

/** `useLocalQuery` that also reloads without the focus, so no screen returns with an old price. */
export function usePriceQuery(queryKey, load, options) {
  return useLocalQuery(queryKey, load, { enabled: true, ...options });
}

/** Reads a list with `loadPage(store, { limit, offset })`. `data` holds the rows loaded so far. */
export function usePagedQuery(queryKey, loadPage) {
  const store = useStore();
  const enabled = useIsScreenFocused();
  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => loadPage(store, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
