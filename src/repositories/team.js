import { normalizeText } from '@soleira/domain';

import { getSetting, saveSettings } from './settings';

/** Returns the cached members, including deactivated ones, by name. Empty for a rep. */
export async function listTeamMembers(store) {
  const members = (await getSetting(store, 'teamMembers')) ?? [];
  return members.sort((first, second) =>
    normalizeText(first.name) < normalizeText(second.name) ? -1 : 1,
  );
}

export function saveTeamMembers(store, teamMembers) {
  return saveSettings(store, { teamMembers });
}
