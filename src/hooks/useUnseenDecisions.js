import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStore } from '@context/StoreContext';
import { listUnseenDecisions, markDecisionsSeen } from '@repositories/unseenDecisions';

import { useLocalQuery } from './useLocalQuery';
import { useStoreAction } from './useStoreAction';

/** `query.data` holds rows for SaleCard: the user's recently decided sales not yet opened. */
export function useUnseenDecisions() {
  const query = useLocalQuery(['unseenDecisions'], listUnseenDecisions);
  const { runAction } = useStoreAction(markDecisionsSeen);
  return { query, markAllSeen: () => runAction() };
}

/** Marks the decision on `sale` as seen while the calling screen has the focus. */
export function useMarkDecisionSeen({ id, ownerId, decidedAt }) {
  const store = useStore();
  useFocusEffect(
    useCallback(() => {
      if (!decidedAt || ownerId !== store.user.id) return;
      // After a failed write the decision stays listed as unseen, which needs no message.
      markDecisionsSeen(store, id).catch(() => {});
    }, [store, id, ownerId, decidedAt]),
  );
}
