import { listTeamMembers } from '@repositories/team';

import { useLocalQuery } from './useLocalQuery';

export function useTeamMembers() {
  return useLocalQuery(['teamMembers'], listTeamMembers);
}
