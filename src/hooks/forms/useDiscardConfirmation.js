import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '@context/ConfirmationContext';

import { useToast } from '../useToast';
import { useTranslation } from '../useTranslation';

export function buildDiscardQuestion(t) {
  return {
    title: t('common.discardForm.title'),
    message: t('common.discardForm.message'),
    confirmLabel: t('common.actions.discard'),
    cancelLabel: t('common.discardForm.keepEditing'),
    isDestructive: true,
  };
}

/**
 * Asks before a changed form closes, whether by the app bar, Android's back button or the iOS swipe.
 * A form that is removed while another screen covers it closes silently, and keeps its draft.
 *
 * @returns {() => void} `allowRemoval`, to call once the form is saved.
 */
export function useDiscardConfirmation({ isChanged, onDiscard }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const askConfirmation = useConfirmation();
  const { showError } = useToast();
  const { t } = useTranslation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isChanged && isFocused, async ({ data }) => {
    if (!isRemovalAllowed.current) {
      if (!(await askConfirmation(buildDiscardQuestion(t)))) return;
      await onDiscard?.().catch(showError);
    }
    navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowed.current = true;
  };
}
