import { useEffect, useState } from 'react';

import { useServices } from '@context/ServicesContext';

/**
 * Returns `selectValue(now)`, evaluated again every `intervalMs` and when the app state changes.
 *
 * @param {(now: Date) => string | number} selectValue A module-level function.
 */
export function useClockValue(selectValue, intervalMs) {
  const { clock, appState } = useServices();
  const [value, setValue] = useState(() => selectValue(clock.getNow()));

  useEffect(() => {
    let timerId = clock.setTimeout(updateValue, intervalMs);
    function updateValue() {
      setValue(selectValue(clock.getNow()));
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(updateValue, intervalMs);
    }
    const unsubscribe = appState.subscribe(updateValue);
    return () => {
      clock.clearTimeout(timerId);
      unsubscribe();
    };
  }, [clock, appState, selectValue, intervalMs]);

  return value;
}
