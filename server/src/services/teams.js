import { randomUUID } from 'node:crypto';
import {
  checkText,
  collapseWhitespace,
  collectErrors,
  isBlank,
  normalizeText,
} from '@soleira/domain';
import { runInTransaction } from '../database/statements.js';
import { requireFound } from '../errors.js';
import {
  deleteTeam,
  findTeamById,
  insertTeam,
  listTeams,
  updateTeamName,
} from '../repositories/teams.js';
import { listTeamMembers } from '../repositories/users.js';
import { recordAudit } from './audit.js';
import { assertValid } from './validation.js';

/** Ignores case and accents, so that "sao paulo" does not become a second "São Paulo". */
export function findTeamByName(database, name) {
  const normalizedName = normalizeText(name);
  return listTeams(database).find((team) => normalizeText(team.name) === normalizedName) ?? null;
}

export function getTeam(database, teamId) {
  const team = requireFound(findTeamById(database, teamId), `team ${teamId}`);
  const members = listTeamMembers(database, teamId);
  const supervisors = members.filter(({ role, active }) => role === 'supervisor' && active);
  return { ...team, memberCount: members.length, supervisors };
}

function assertValidTeam(database, { id, name }) {
  const existingTeam = findTeamByName(database, name);
  const isTaken = existingTeam !== null && existingTeam.id !== id;
  assertValid(collectErrors({ name: checkText(name) ?? (isTaken && 'team_name_taken') }));
}

export function createTeam(context, actor, { name }) {
  const team = { id: randomUUID(), name: collapseWhitespace(name) };
  return runInTransaction(context.database, () => {
    assertValidTeam(context.database, team);
    recordAudit(context, actor, 'team_created', { name: team.name });
    return insertTeam(context.database, team);
  });
}

/** Returns null for an empty `name`. */
export function findOrCreateTeam(context, actor, name) {
  if (isBlank(name)) return null;
  return findTeamByName(context.database, name) ?? createTeam(context, actor, { name });
}

export function renameTeam(context, actor, { id, name: typedName }) {
  const { database } = context;
  const name = collapseWhitespace(typedName);
  runInTransaction(database, () => {
    const formerName = getTeam(database, id).name;
    if (name === formerName) return;
    assertValidTeam(database, { id, name });
    updateTeamName(database, { id, name });
    recordAudit(context, actor, 'team_renamed', { formerName, name });
  });
}

export function deleteEmptyTeam(context, actor, teamId) {
  runInTransaction(context.database, () => {
    const { name, memberCount } = getTeam(context.database, teamId);
    assertValid(collectErrors({ memberCount: memberCount > 0 && 'team_has_members' }));
    deleteTeam(context.database, teamId);
    recordAudit(context, actor, 'team_deleted', { name });
  });
}
