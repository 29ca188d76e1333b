import { v5 as deriveUuid } from 'uuid';
import { ensureRandomSetting } from '../repositories/settings.js';
import { findUserById } from '../repositories/users.js';

/**
 * Derives a new user's id from `email`. A phone stores its data under the user's id, so a user who
 * is invited again after a restore needs the same id for that data to be resent.
 */
export function createUserId(database, email) {
  const namespace = ensureRandomSetting(database, 'userIdNamespace');
  let id = deriveUuid(email.toLowerCase(), namespace);
  // An earlier user may have been created with this e-mail and changed it since.
  while (findUserById(database, id)) id = deriveUuid(id, namespace);
  return id;
}
