import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';

import { useToday } from '@hooks/useToday';
import { logUnexpectedError } from '@services/errors';

const StoreContext = createContext(null);

// Queries read SQLite, so they run offline. Nothing stays cached, so no screen opens on old prices.
const QUERY_OPTIONS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };

function createQueryClient(services) {
  const onError = (error, { queryKey }) =>
    logUnexpectedError(services, `query ${queryKey[0]} failed`, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    defaultOptions: { queries: QUERY_OPTIONS },
  });
}

/** Returns `refreshQueries`. Calls that arrive during a refresh share the one that follows it. */
function createQueryRefresher(queryClient) {
  let isRefreshing = false;
  let isStale = false;

  return async function refreshQueries() {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      // Invalidation alone does not restart a query's first fetch, which may predate the commit.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
    }
    isRefreshing = false;
  };
}

/** Provides the signed-in user's store, and reloads all queries after a commit or a date change. */
export function StoreProvider({ store, user, children }) {
  const [queryClient] = useState(() => createQueryClient(store.services));
  const [refreshQueries] = useState(() => createQueryRefresher(queryClient));
  const value = useMemo(() => ({ store, user }), [store, user]);
  const today = useToday();
  const queriedDate = useRef(today);

  useEffect(() => store.database.subscribeToCommits(refreshQueries), [store, refreshQueries]);

  useEffect(() => {
    if (queriedDate.current !== today) refreshQueries();
    queriedDate.current = today;
  }, [today, refreshQueries]);

  return (
    <StoreContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStore() {
  return use(StoreContext).store;
}

export function useCurrentUser() {
  return use(StoreContext).user;
}
