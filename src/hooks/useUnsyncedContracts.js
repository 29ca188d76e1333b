import { listUnsyncedContracts } from '@repositories/unsyncedContracts';

import { useLocalQuery } from './useLocalQuery';

export function useUnsyncedContracts() {
  return useLocalQuery(['unsyncedContracts'], listUnsyncedContracts);
}
