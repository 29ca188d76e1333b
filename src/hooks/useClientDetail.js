import { getClientDetail, listClientHistory } from '@repositories/clientDetail';
import { deleteClient, reassignClients } from '@repositories/clients';

import { useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';

export function useClientDetail(clientId) {
  return useLocalQuery(['clientDetail', clientId], (store) => getClientDetail(store, clientId));
}

export function useClientHistory(clientId) {
  return usePagedQuery(['clientHistory', clientId], (store, page) =>
    listClientHistory(store, { clientId, ...page }),
  );
}

export function useClientDeletion() {
  return useStoreAction(deleteClient);
}

export function useClientReassignment() {
  return useStoreAction(reassignClients);
}
