import { randomUUID } from 'node:crypto';
import { findSetting, saveSetting } from '../../repositories/settings.js';

/** A backup has no epoch, so a restored database gets a new one and phones detect the restore. */
export function ensureEpoch(database) {
  if (findSetting(database, 'epoch') === null) saveSetting(database, 'epoch', randomUUID());
  return findSetting(database, 'epoch');
}
