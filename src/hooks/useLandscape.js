import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';

// The system refuses a lock in split screen, where the screen works in the current orientation.
const ignoreLockError = () => {};

/** Locks landscape while the calling screen is visible, and returns whether it is. */
export function useLandscape() {
  const { orientation } = useServices();
  const { isLocked } = useSession();
  const isVisible = useIsFocused() && !isLocked;

  useEffect(() => {
    if (!isVisible) return undefined;
    orientation.lockLandscape().catch(ignoreLockError);
    return () => void orientation.lockPortrait().catch(ignoreLockError);
  }, [isVisible, orientation]);

  return isVisible;
}
