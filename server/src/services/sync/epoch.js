import { ensureRandomSetting } from '../../repositories/settings.js';

/** A backup has no epoch, so a restored database gets a new one and phones detect the restore. */
export function ensureEpoch(database) {
  return ensureRandomSetting(database, 'epoch');
}
