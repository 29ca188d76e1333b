import { useEffect } from 'react';

import { countFollowUps, listFollowUpPreview, listFollowUps } from '@repositories/followUps';

import { useClockValue } from './useClockValue';
import { useFocusedQuery } from './useFocusedQuery';
import { usePagedQuery } from './useLocalQuery';

const MINUTE_MS = 60_000;

const getEpochMinute = (now) => Math.floor(now.getTime() / MINUTE_MS);

/** A follow-up becomes overdue without a commit, so its queries also reload with the clock. */
function useReloadEveryMinute(query) {
  const { refetch } = query;
  const epochMinute = useClockValue(getEpochMinute, MINUTE_MS / 4);
  useEffect(() => void refetch({ cancelRefetch: false }), [epochMinute, refetch]);
  return query;
}

/** @param {'all' | 'overdue' | 'today' | 'upcoming'} group */
export function useFollowUps(group) {
  return useReloadEveryMinute(
    usePagedQuery(['followUps', group], (store, page) => listFollowUps(store, { group, ...page })),
  );
}

export function useFollowUpPreview() {
  return useReloadEveryMinute(useFocusedQuery(['followUpPreview'], listFollowUpPreview));
}

export function useFollowUpCounts() {
  return useReloadEveryMinute(useFocusedQuery(['followUpCounts'], countFollowUps));
}
