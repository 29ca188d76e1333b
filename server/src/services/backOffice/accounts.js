import { collapseWhitespace, collectErrors, pickChangedFields } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import { requireFound } from '../../errors.js';
import {
  findAccount,
  hasOtherActiveAdmin,
  updateUserActive,
  updateUserProfile,
} from '../../repositories/backOffice/accounts.js';
import { countOwnedClients } from '../../repositories/backOffice/clients.js';
import { deleteUserPasswordTokens } from '../../repositories/passwordTokens.js';
import { deleteUserSessions } from '../../repositories/sessions.js';
import { recordAudit } from '../audit.js';
import { sendInvitation } from '../passwordReset.js';
import { findOrCreateTeam } from '../teams.js';
import { assertValidUser } from '../users.js';
import { assertValid } from '../validation.js';

export function getAccount(database, userId) {
  return requireFound(findAccount(database, userId), `user ${userId}`);
}

/** An admin who has not accepted the invitation cannot sign in, and so does not count. */
export function isLastAdmin(database, { id, role, status }) {
  return role === 'admin' && status === 'active' && !hasOtherActiveAdmin(database, id);
}

export async function inviteAccount(context, actor, { account, language }) {
  await sendInvitation(context, account, language);
  const { id: userId, name, email } = account;
  recordAudit(context, actor, 'user_invited', { userId, name, email });
}

/** An admin does not use the app, so nobody would serve the clients that an admin owns. */
function checkRoleChange(database, account, role) {
  if (role === account.role) return null;
  if (isLastAdmin(database, account)) return 'last_admin';
  return role === 'admin' && countOwnedClients(database, account.id) > 0 ? 'owns_clients' : null;
}

export function updateAccount(context, actor, { id, name: typedName, email, role, teamName }) {
  const { database } = context;
  const name = collapseWhitespace(typedName);
  runInTransaction(database, () => {
    const account = getAccount(database, id);
    assertValidUser(database, { id, name, email, role, teamName });
    assertValid(collectErrors({ role: checkRoleChange(database, account, role) }));
    const team = findOrCreateTeam(context, actor, teamName);
    const changedValues = pickChangedFields(account, { name, email, role, teamName: team?.name });
    const changes = Object.entries(changedValues).map(([field, to]) => ({
      field,
      from: account[field],
      to,
    }));
    if (changes.length === 0) return;

    updateUserProfile(database, { id, name, email, role, teamId: team?.id ?? null });
    // Links went to the former address, and a phone's token must not become an admin's.
    if (changedValues.email) deleteUserPasswordTokens(database, id);
    if (changedValues.role === 'admin') deleteUserSessions(database, id);
    recordAudit(context, actor, 'user_updated', { userId: id, name, changes });
  });
}

/** Also revokes the user's sessions and password links. The clients stay with the user. */
export function deactivateAccount(context, actor, userId) {
  const { database } = context;
  runInTransaction(database, () => {
    const account = getAccount(database, userId);
    if (account.status === 'deactivated') return;
    assertValid(collectErrors({ status: isLastAdmin(database, account) && 'last_admin' }));
    updateUserActive(database, userId, false);
    deleteUserSessions(database, userId);
    deleteUserPasswordTokens(database, userId);
    recordAudit(context, actor, 'user_deactivated', { userId, name: account.name });
  });
}

export function reactivateAccount(context, actor, userId) {
  runInTransaction(context.database, () => {
    const account = getAccount(context.database, userId);
    if (account.status !== 'deactivated') return;
    updateUserActive(context.database, userId, true);
    recordAudit(context, actor, 'user_reactivated', { userId, name: account.name });
  });
}
