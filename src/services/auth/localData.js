import { getUserDirectory } from '@repositories/documentFiles';

import { AppError } from '../errors';
import { getDatabaseName } from '../userStore';
import { createSessionStorage } from './sessionStorage';

export function hasLocalData({ sqlite }, userId) {
  return sqlite.hasDatabase(getDatabaseName(userId));
}

/** Gives a user without a database a new key. The iOS keychain may hold an uninstalled app's PIN. */
export async function prepareLocalData(services, userId) {
  if (await hasLocalData(services, userId)) return;
  const storage = createSessionStorage(services);
  await storage.getUnlockItem(userId).delete();
  await storage.getDatabaseKeyItem(userId).write(services.crypto.createRandomHex(32));
}

/** Commits to deleting the user's data. `runPendingDeletion` does the work. */
export function scheduleDeletion(services, userId) {
  return createSessionStorage(services).pendingDeletion.write(userId);
}

async function deleteUserData(services, userId) {
  const { sqlite, files, notifications } = services;
  const storage = createSessionStorage(services);
  // Without its key, the database is unreadable even if a later step fails.
  await storage.getDatabaseKeyItem(userId).delete();
  await storage.account.delete();
  await storage.offlineTime.delete();
  await storage.getUnlockItem(userId).delete();
  await notifications.clearReminders();
  await files.deleteDirectory(getUserDirectory(userId));
  await files.clearCache();
  await sqlite.deleteDatabase(getDatabaseName(userId));
}

/** Each step can be repeated, and the marker is deleted last, so an interrupted deletion resumes. */
export async function runPendingDeletion(services) {
  const { pendingDeletion } = createSessionStorage(services);
  const userId = await pendingDeletion.read();
  if (userId === null) return;
  try {
    await deleteUserData(services, userId);
    await pendingDeletion.delete();
  } catch (error) {
    throw new AppError('deletion_incomplete', `data of user ${userId} remains: ${error.message}`);
  }
}
