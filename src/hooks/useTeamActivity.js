import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStore } from '@context/StoreContext';
import { countIdleProposals, listIdleProposals } from '@repositories/idleProposals';
import { getMemberActivity, getTeamActivity, reassignAllClients } from '@repositories/teamActivity';
import { refreshTeam } from '@sync/downloads';

import { useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';
import { useIsOnline, useLastSyncAt } from './useSync';

const QUERY_OPTIONS = { placeholderData: keepPreviousData };

export function useTeamActivity(month) {
  return useLocalQuery(
    ['teamActivity', month],
    (store) => getTeamActivity(store, month),
    QUERY_OPTIONS,
  );
}

export function useMemberActivity({ memberId, month }) {
  return useLocalQuery(
    ['memberActivity', memberId, month],
    (store) => getMemberActivity(store, { memberId, month }),
    QUERY_OPTIONS,
  );
}

export function useIdleProposals() {
  return usePagedQuery(['idleProposals'], listIdleProposals);
}

export function useIdleProposalCount() {
  return useLocalQuery(['idleProposalCount'], countIdleProposals);
}

export function useReassignAllClients() {
  return useStoreAction(reassignAllClients);
}

/** Downloads the members on mount and after each sync, because a pull does not carry them. */
export function useTeamRefresh() {
  const store = useStore();
  const isOnline = useIsOnline();
  const { data: lastSyncAt } = useLastSyncAt();

  useEffect(() => {
    // After a failure the cached members stay on screen, as they do offline.
    if (isOnline && lastSyncAt) refreshTeam(store).catch(() => {});
  }, [store, isOnline, lastSyncAt]);
}
