import { updateLastSyncAt } from '../../repositories/users.js';

// `lastSyncAt` is written at most once in this interval, so that pulls do not each cost an fsync.
const PRECISION_MS = 60 * 1000;

export function recordSyncTime({ database, clock }, user) {
  const now = clock.getNow();
  if (user.lastSyncAt && Math.abs(now - Date.parse(user.lastSyncAt)) < PRECISION_MS) return;
  updateLastSyncAt(database, user.id, now.toISOString());
}
