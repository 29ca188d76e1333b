import { useEffect, useState } from 'react';

import { useServices } from '@context/ServicesContext';

/**
 * Tracks the permission of the `location` or `notifications` service, also after a change in the
 * phone's settings. `permission` is null until it is known, and a service that fails counts as denied.
 */
export function usePermission(service) {
  const { appState } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () =>
      service.getPermission().then(setPermission, () => setPermission('denied'));
    readPermission();
    return appState.subscribe(readPermission);
  }, [service, appState]);

  /** Prompts only a user who has not answered before. */
  async function requestPermission() {
    if (permission === 'granted' || permission === 'denied') return permission;
    const answer = await service.requestPermission().catch(() => 'denied');
    setPermission(answer);
    return answer;
  }

  return { permission, requestPermission };
}
