import {
  checkEmail,
  checkOption,
  checkOptional,
  checkText,
  collapseWhitespace,
  collectErrors,
  ROLES,
} from '@soleira/domain';
import { runInTransaction } from '../database/statements.js';
import { ApiError } from '../errors.js';
import { findUserByEmail, findUserById, insertUser } from '../repositories/users.js';
import { recordAudit } from './audit.js';
import { findOrCreateTeam } from './teams.js';
import { createUserId } from './userIds.js';
import { assertValid } from './validation.js';

/** @param {string} [user.id] Absent for a new user. */
export function assertValidUser(database, { id, name, email, role, teamName }) {
  assertValid(
    collectErrors({
      name: checkText(name),
      email: checkEmail(email),
      role: checkOption(role, ROLES),
      teamName: role === 'admin' ? checkOptional(teamName, checkText) : checkText(teamName),
    }),
  );
  const emailOwner = findUserByEmail(database, email);
  if (emailOwner && emailOwner.id !== id) {
    throw new ApiError('email_taken', `email ${email} is in use`, { email: 'email_taken' });
  }
}

/**
 * Creates a user, and the team if `teamName` is new. A user with no `passwordHash` cannot sign in.
 *
 * @param {object | null} actor Null for the command line.
 */
export function createUser(context, actor, { name, email, role, teamName, passwordHash = null }) {
  const { database, clock } = context;
  return runInTransaction(database, () => {
    assertValidUser(database, { name, email, role, teamName });
    const id = createUserId(database, email);
    const teamId = findOrCreateTeam(context, actor, teamName)?.id ?? null;
    const createdAt = clock.getNow().toISOString();
    insertUser(database, {
      id,
      name: collapseWhitespace(name),
      email,
      role,
      teamId,
      passwordHash,
      createdAt,
    });
    recordAudit(context, actor, 'user_created', { userId: id, name, email, role });
    return findUserById(database, id);
  });
}
