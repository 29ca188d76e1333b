import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { countFollowUps, listFollowUpPreview, listFollowUps } from '@repositories/followUps';

import { useClockValue } from './useClockValue';
import { useLocalQuery, usePagedQuery } from './useLocalQuery';

const MINUTE_MS = 60_000;

const getEpochMinute = (now) => Math.floor(now.getTime() / MINUTE_MS);

/** A follow-up becomes overdue without a commit, so its queries also reload with the clock. */
function useReloadEveryMinute() {
  const queryClient = useQueryClient();
  const epochMinute = useClockValue(getEpochMinute, MINUTE_MS / 4);
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: ['followUps'] }, { cancelRefetch: false });
  }, [epochMinute, queryClient]);
}

/** @param {'all' | 'overdue' | 'today' | 'upcoming'} group */
export function useFollowUps(group) {
  useReloadEveryMinute();
  return usePagedQuery(['followUps', 'list', group], (store, page) =>
    listFollowUps(store, { group, ...page }),
  );
}

export function useFollowUpPreview() {
  useReloadEveryMinute();
  return useLocalQuery(['followUps', 'preview'], listFollowUpPreview);
}

export function useFollowUpCounts() {
  useReloadEveryMinute();
  return useLocalQuery(['followUps', 'counts'], countFollowUps);
}
