import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device services that were passed to <App>. */
export function useServices() {
  return use(ServicesContext);
}
