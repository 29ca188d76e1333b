import { collectErrors } from '@soleira/domain';
import { runInTransaction } from '../database/statements.js';
import { ApiError } from '../errors.js';
import { buildPasswordMail } from '../mail/passwordMail.js';
import {
  deleteUserPasswordTokens,
  findPasswordToken,
  insertPasswordToken,
} from '../repositories/passwordTokens.js';
import { deleteUserSessions } from '../repositories/sessions.js';
import { findUserByEmail, findUserById, updatePasswordHash } from '../repositories/users.js';
import { recordAudit } from './audit.js';
import { checkNewPassword, hashPassword } from './passwords.js';
import { createToken, hashSha256 } from './tokens.js';
import { assertValid } from './validation.js';

const HOUR_MS = 60 * 60 * 1000;
const TOKEN_LIFETIME_MS = { reset: HOUR_MS, invitation: 7 * 24 * HOUR_MS };

async function sendPasswordLink(context, { user, language, purpose }) {
  const { database, mailer, clock, config, logger } = context;
  const token = createToken();
  const expiresAt = new Date(clock.getNow().getTime() + TOKEN_LIFETIME_MS[purpose]).toISOString();
  insertPasswordToken(database, { tokenHash: hashSha256(token), userId: user.id, expiresAt });

  const link = `${config.publicUrl}/password?${new URLSearchParams({ language, token })}`;
  const mail = buildPasswordMail({ purpose, language, user, link });
  try {
    await mailer.sendMail({ ...mail, from: config.mailFrom });
  } catch ({ code, responseCode }) {
    // An SMTP error's message quotes the recipient's address, so only its codes are kept.
    logger.error({ code, responseCode, userId: user.id }, `${purpose} mail was not sent`);
    throw new ApiError('mail_failed', `${purpose} mail for user ${user.id} was not sent`);
  }
}

/**
 * Mails a link with which `user` chooses a first password.
 *
 * @throws {ApiError} `mail_failed` if the SMTP server does not accept the message.
 */
export function sendInvitation(context, user, language) {
  return sendPasswordLink(context, { user, language, purpose: 'invitation' });
}

/** Mails a reset link if `email` has an active account. It never rejects, which would reveal one. */
export async function requestPasswordReset(context, { email, language }) {
  try {
    const user = findUserByEmail(context.database, email.trim());
    if (user?.active) await sendPasswordLink(context, { user, language, purpose: 'reset' });
  } catch (error) {
    if (error.code !== 'mail_failed') context.logger.error({ err: error }, 'password reset failed');
  }
}

/** Returns the user whose password `token` can set, or null for an unusable token. */
export function findPasswordTokenUser({ database, clock }, token) {
  const passwordToken = findPasswordToken(database, hashSha256(token));
  if (!passwordToken || passwordToken.expiresAt <= clock.getNow().toISOString()) return null;
  const user = findUserById(database, passwordToken.userId);
  return user.active ? user : null;
}

/**
 * Sets the password, and revokes all of the user's sessions and links.
 *
 * @returns {Promise<object | null>} The user, or null for an unusable token.
 */
export async function resetPassword(context, { token, password }) {
  const { database } = context;
  assertValid(collectErrors({ password: checkNewPassword(password) }));
  const passwordHash = await hashPassword(password);
  return runInTransaction(database, () => {
    const user = findPasswordTokenUser(context, token);
    if (!user) return null;
    updatePasswordHash(database, user.id, passwordHash);
    deleteUserPasswordTokens(database, user.id);
    deleteUserSessions(database, user.id);
    recordAudit(context, user, 'password_changed', { userId: user.id, name: user.name });
    return user;
  });
}
