import { deleteExpiredPasswordTokens } from '../repositories/passwordTokens.js';
import { deleteExpiredSessions } from '../repositories/sessions.js';

export function purgeExpiredCredentials({ database, clock }) {
  const now = clock.getNow().toISOString();
  deleteExpiredSessions(database, now);
  deleteExpiredPasswordTokens(database, now);
}
