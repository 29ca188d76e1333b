import { randomUUID } from 'node:crypto';
import { checkText, collectErrors, normalizeText } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import {
  deleteTeam,
  findTeamById,
  listTeams,
  updateTeamName,
} from '../../repositories/backOffice/teams.js';
import { insertTeam } from '../../repositories/teams.js';
import { listTeamMembers } from '../../repositories/users.js';
import { recordAudit } from '../audit.js';
import { assertValid } from '../validation.js';
import { requireFound } from './lookup.js';

/** Ignores case and accents, so that "sao paulo" does not become a second "São Paulo". */
export function findSimilarTeam(database, name) {
  const teams = listTeams(database).filter(
    (team) => normalizeText(team.name) === normalizeText(name),
  );
  return teams.find((team) => team.name === name) ?? teams[0] ?? null;
}

export function getTeam(database, teamId) {
  const team = requireFound(findTeamById(database, teamId), `team ${teamId}`);
  const members = listTeamMembers(database, teamId);
  const supervisors = members.filter(({ role, active }) => role === 'supervisor' && active);
  return { ...team, memberCount: members.length, supervisors };
}

function assertValidTeam(database, { id, name }) {
  const similarTeam = findSimilarTeam(database, name);
  const isTaken = similarTeam !== null && similarTeam.id !== id;
  assertValid(collectErrors({ name: checkText(name) ?? (isTaken && 'team_name_taken') }));
}

export function createTeam(context, actor, { name }) {
  const team = { id: randomUUID(), name };
  return runInTransaction(context.database, () => {
    assertValidTeam(context.database, team);
    recordAudit(context, actor, 'team_created', { name });
    return insertTeam(context.database, team);
  });
}

export function renameTeam(context, actor, { id, name }) {
  const { database } = context;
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
