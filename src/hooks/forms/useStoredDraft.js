import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@context/ServicesContext';
import { useStore } from '@context/StoreContext';
import { completeFormDraft, deleteFormDraft, saveFormDraft } from '@repositories/formDrafts';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Keeps the stored draft equal to `draft`, which is null for an unchanged form. It writes after a
 * pause in typing, and at once when the app leaves the foreground or the screen closes.
 *
 * @returns {(writeRecords?: Function) => Promise} `completeDraft`, which deletes the draft in the
 *   transaction of `writeRecords(store)` and ends the autosave.
 */
export function useStoredDraft({ draftKey: key, clientId }, draft) {
  const store = useStore();
  const navigation = useNavigation();
  const { appState, clock } = useServices();
  const draftJson = JSON.stringify(draft);
  const storedJson = useRef(draftJson);
  const isCompleting = useRef(false);
  const [failedCompletionCount, setFailedCompletionCount] = useState(0);

  useEffect(() => {
    async function writeDraft() {
      if (isCompleting.current || storedJson.current === draftJson) return;
      storedJson.current = draftJson;
      const draft = JSON.parse(draftJson);
      try {
        await (draft
          ? saveFormDraft(store, { key, clientId, draft })
          : deleteFormDraft(store, key));
      } catch {
        // The text is still on screen. The next trigger retries, and Save reports a storage failure.
        storedJson.current = undefined;
      }
    }

    const timerId = clock.setTimeout(writeDraft, AUTOSAVE_DELAY_MS);
    const unsubscribeFromAppState = appState.subscribe(writeDraft);
    const unsubscribeFromRemoval = navigation.addListener('beforeRemove', writeDraft);
    return () => {
      clock.clearTimeout(timerId);
      unsubscribeFromAppState();
      unsubscribeFromRemoval();
    };
  }, [draftJson, failedCompletionCount, key, clientId, store, navigation, appState, clock]);

  return async function completeDraft(writeRecords) {
    // An autosave queued behind this transaction would store the draft again.
    isCompleting.current = true;
    try {
      return await completeFormDraft(store, { key, writeRecords });
    } catch (error) {
      isCompleting.current = false;
      setFailedCompletionCount((count) => count + 1);
      throw error;
    }
  };
}
