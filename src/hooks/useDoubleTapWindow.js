import { useEffect, useState } from 'react';

import { useServices } from '@context/ServicesContext';

export const DOUBLE_TAP_WINDOW_MS = 500;

/**
 * True just after mounting. A control that appears where the user has just tapped stays disabled
 * meanwhile, so that the second half of a double tap does not press it.
 */
export function useDoubleTapWindow() {
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(true);

  useEffect(() => {
    const timerId = clock.setTimeout(() => setIsOpen(false), DOUBLE_TAP_WINDOW_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock]);

  return isOpen;
}
