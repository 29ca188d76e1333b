import { ApiError } from '../errors.js';
import { deleteSession, findSession, saveSession } from '../repositories/sessions.js';
import { findPasswordHash, findUserByEmail, findUserById } from '../repositories/users.js';
import { verifyPassword } from './passwords.js';
import { createToken, hashSha256 } from './tokens.js';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

// The stored expiry slides at most once in this interval, so that reads do not each cost an fsync.
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

function calculateExpiry(clock) {
  return new Date(clock.getNow().getTime() + SESSION_LIFETIME_MS).toISOString();
}

export function createSession({ database, clock }, user) {
  const token = createToken();
  const expiresAt = calculateExpiry(clock);
  saveSession(database, { tokenHash: hashSha256(token), userId: user.id, expiresAt });
  return { token, expiresAt, user };
}

export async function signIn(context, { email, password }) {
  const { database } = context;
  const user = findUserByEmail(database, email.trim());
  const passwordHash = user?.active ? findPasswordHash(database, user.id) : null;
  const isPasswordCorrect = await verifyPassword(password, passwordHash);
  // The second look-up rejects a password that was reset while scrypt ran.
  if (!isPasswordCorrect || findPasswordHash(database, user.id) !== passwordHash) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return createSession(context, user);
}

/** Returns the user of `token` and slides its expiry. Returns null for an unusable token. */
export function authenticateToken({ database, clock }, token) {
  const session = findSession(database, hashSha256(token));
  if (!session || session.expiresAt <= clock.getNow().toISOString()) return null;
  const user = findUserById(database, session.userId);
  if (!user.active) return null;

  const expiresAt = calculateExpiry(clock);
  if (Date.parse(expiresAt) - Date.parse(session.expiresAt) >= RENEWAL_INTERVAL_MS) {
    saveSession(database, { ...session, expiresAt });
  }
  return user;
}

export function signOut({ database }, token) {
  deleteSession(database, hashSha256(token));
}
