import { AppError, logUnexpectedError } from '../errors';
import { createObservableState } from '../observable';
import { revokeToken } from './account';
import { hasLocalData, prepareLocalData, runPendingDeletion, scheduleDeletion } from './localData';
import { resetOfflineWindow } from './offlineWindow';
import { openSession } from './openSession';
import { createSessionStorage } from './sessionStorage';

/**
 * @typedef {object} SessionState
 * @property {'loading' | 'signedOut' | 'pinSetup' | 'locked' | 'unlocked' | 'deleting' | 'failed'} status
 * @property {boolean} isLocked False only while the user can see the app.
 * @property {object} [user] Like `store` and `unlockGuard`, present in pinSetup, locked and unlocked.
 * @property {{ reason: string, unsyncedCount: number, email?: string }} [notice] Why the session ended.
 * @property {string} [errorCode] Why the status is failed.
 */

/** Opens and ends sessions, and publishes the SessionState. Its callers run one at a time. */
export function createSessionLifecycle(services) {
  const storage = createSessionStorage(services);
  const state = createObservableState({ status: 'loading', isLocked: true });
  let session = null;

  function publishState(status, { store, unlockGuard, notice, errorCode } = {}) {
    const isLocked = status !== 'unlocked';
    const user = store?.user;
    state.updateState({ status, isLocked, user, store, unlockGuard, notice, errorCode });
  }

  /** For steps that run after the screen that started them has unmounted. */
  async function runOrPublishFailure(runStep) {
    try {
      await runStep();
    } catch (error) {
      logUnexpectedError(services, 'session step failed', error);
      const errorCode = error instanceof AppError ? error.code : 'database_unavailable';
      publishState('failed', { errorCode });
      await closeSession();
    }
  }

  async function closeSession() {
    const closingSession = session;
    session = null;
    await closingSession?.close();
  }

  /** Ends the session and keeps the user's data. Signing in again reschedules the reminders. */
  async function discardSession() {
    if (session) revokeToken(services, session.token);
    await closeSession();
    await storage.account.delete();
    await services.notifications.clearReminders();
  }

  async function showSignIn(notice = null) {
    await storage.signOutNotice.write(notice);
    publishState('signedOut', { notice });
  }

  /** @param {'expired' | 'unauthorized'} [reason] */
  function requireSignIn(reason) {
    publishState('loading');
    return runOrPublishFailure(async () => {
      const notice = reason && {
        reason,
        email: session.store.user.email,
        unsyncedCount: await session.countUnsyncedItems(),
      };
      await discardSession();
      await showSignIn(notice);
    });
  }

  function deleteData(userId, notice) {
    return runOrPublishFailure(async () => {
      await scheduleDeletion(services, userId);
      await discardSession();
      await runPendingDeletion(services);
      await showSignIn(notice);
    });
  }

  function deleteAfterLastFailure() {
    publishState('deleting');
    return runOrPublishFailure(async () => {
      await session.store.syncEngine.syncNow();
      const unsyncedCount = await session.countUnsyncedItems();
      await deleteData(session.store.user.id, { reason: 'deleted', unsyncedCount });
    });
  }

  async function restoreAccount(account) {
    // The iOS keychain outlives an uninstall, and the database does not.
    if (!(await hasLocalData(services, account.user.id))) {
      revokeToken(services, account.token);
      return deleteData(account.user.id);
    }
    session = await openSession(services, account);
    if (session.unlockGuard.isExhausted()) return deleteAfterLastFailure();
    if (session.isExpired()) return requireSignIn('expired');
    return lockSession();
  }

  /** Without a PIN, whoever picks up the phone next could choose one, so the session ends. */
  async function lockSession() {
    if (session.unlockGuard.getState().hasPin) publishState('locked', session);
    else await requireSignIn();
  }

  return {
    state,
    getSession: () => session,
    unlockSession: () => publishState('unlocked', session),
    lockSession,
    requireSignIn,
    deleteAfterLastFailure,
    closeSession,

    restoreSession: () =>
      runOrPublishFailure(async () => {
        await runPendingDeletion(services);
        const account = await storage.account.read();
        if (account) await restoreAccount(account);
        else publishState('signedOut', { notice: await storage.signOutNotice.read() });
      }),

    beginSession(account, { resetsPin }) {
      publishState('loading');
      return runOrPublishFailure(async () => {
        await discardSession();
        await runPendingDeletion(services);
        await prepareLocalData(services, account.user.id);
        await resetOfflineWindow(services);
        await storage.signOutNotice.delete();
        await storage.account.write(account);
        session = await openSession(services, account);
        await session.unlockGuard.resetFailures();
        const needsPin = resetsPin || session.unlockGuard.needsNewPin();
        publishState(needsPin ? 'pinSetup' : 'unlocked', session);
      });
    },

    /** @param {number} confirmedLossCount How many unsynced items the user has agreed to lose. */
    async signOut(confirmedLossCount) {
      const unsyncedCount = await session.countUnsyncedItems();
      if (unsyncedCount > confirmedLossCount) {
        throw new AppError(
          'unsynced_items',
          `confirmedLossCount must be at least ${unsyncedCount}, received ${confirmedLossCount}`,
        );
      }
      publishState('loading');
      await deleteData(session.store.user.id);
    },
  };
}
