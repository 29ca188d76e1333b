import { StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useSession } from '@context/SessionContext';
import { useReminderTaps } from '@hooks/useReminders';

/** Opens the client of a tapped reminder once the navigator is ready and the app is unlocked. */
export function useReminderNavigation(navigationRef, isNavigatorReady) {
  const { isLocked } = useSession();

  function openClient({ clientId }) {
    const { name, params } = navigationRef.getCurrentRoute();
    if (name === 'ClientDetail' && params.clientId === clientId) return;
    Keyboard.dismiss();
    // Pushing keeps the screens below, so an open form keeps its input.
    navigationRef.dispatch(StackActions.push('ClientDetail', { clientId }));
  }

  useReminderTaps({ isEnabled: isNavigatorReady && !isLocked, onTap: openClient });
}
