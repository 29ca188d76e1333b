import { keepPreviousData } from '@tanstack/react-query';

import { countClients, listClientCities, searchClients } from '@repositories/clientSearch';

import { useLocalQuery, usePagedQuery } from './useLocalQuery';

/** @param {{ searchText?: string, citySpellings?: string[], ownerId?: string }} filters */
export function useClientSearch(filters) {
  return usePagedQuery(['clients', filters], (store, page) =>
    searchClients(store, { ...filters, ...page }),
  );
}

export function useClientCount(filters) {
  return useLocalQuery(['clientCount', filters], (store) => countClients(store, filters), {
    placeholderData: keepPreviousData,
  });
}

export function useClientCities() {
  return useLocalQuery(['clientCities'], listClientCities);
}
