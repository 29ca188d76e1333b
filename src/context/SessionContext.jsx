import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { createSessionController } from '@services/auth/sessionController';

import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [controller] = useState(() => createSessionController(services));

  useEffect(() => {
    controller.restoreSession();
    return () => void controller.close();
  }, [controller]);

  return <SessionContext value={controller}>{children}</SessionContext>;
}

export function useSessionController() {
  return use(SessionContext);
}

/** @returns {import('@services/auth/sessionLifecycle').SessionState} */
export function useSession() {
  const { subscribe, getState } = useSessionController();
  return useSyncExternalStore(subscribe, getState);
}

/** Returns the signed-in user's biometrics setting and failed unlock attempts. */
export function useUnlockState() {
  const { subscribe, getState } = useSession().unlockGuard;
  return useSyncExternalStore(subscribe, getState);
}
