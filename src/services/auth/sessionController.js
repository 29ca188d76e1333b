import { requestPasswordReset } from '../api/accountApi';
import { authenticateAccount } from './account';
import { createSessionLifecycle } from './sessionLifecycle';

/** The session's interface for screens. It runs user actions and session events one at a time. */
export function createSessionController(services) {
  const lifecycle = createSessionLifecycle(services);
  const { state } = lifecycle;
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  /** Drops `task` if `session` has ended by its turn. */
  function enqueueSessionTask(task, session = lifecycle.getSession()) {
    return enqueueTask(() =>
      session && session === lifecycle.getSession() ? task(session) : null,
    );
  }

  function openAndStartSession(openSession) {
    return enqueueTask(async () => {
      await openSession();
      const session = lifecycle.getSession();
      session?.start({
        onEnded: (reason) => enqueueSessionTask(() => lifecycle.requireSignIn(reason), session),
        onLockTimeout: () => enqueueSessionTask(lifecycle.lockSession, session),
        onUserChanged: (user) => state.updateState({ user }),
      });
    });
  }

  /** @returns {Promise<boolean>} Whether `checkAttempt(unlockGuard)` accepted the attempt. */
  function attemptUnlock(checkAttempt) {
    return enqueueSessionTask(async ({ unlockGuard }) => {
      const isAccepted = await checkAttempt(unlockGuard);
      if (isAccepted) lifecycle.unlockSession();
      else if (unlockGuard.isExhausted()) await lifecycle.deleteAfterLastFailure();
      return isAccepted;
    });
  }

  function setBiometricsEnabled(isEnabled) {
    return enqueueSessionTask(({ unlockGuard }) => unlockGuard.setBiometricsEnabled(isEnabled));
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    restoreSession: () => openAndStartSession(lifecycle.restoreSession),
    returnToSignIn: () => enqueueTask(() => lifecycle.requireSignIn()),
    close: () => enqueueTask(lifecycle.closeSession),

    async signIn(credentials, { resetsPin = false } = {}) {
      const account = await authenticateAccount(services, credentials);
      await openAndStartSession(() => lifecycle.beginSession(account, { resetsPin }));
    },
    signOut: (confirmedLossCount) =>
      enqueueSessionTask(() => lifecycle.signOut(confirmedLossCount)),
    async requestPasswordReset(request) {
      await requestPasswordReset(services, request);
      // In a session, only "Forgot PIN" leads here. The reset ends the session and closes that screen.
      await enqueueSessionTask(({ unlockGuard }) => unlockGuard.markPinForgotten());
    },

    savePin: (pin) => enqueueSessionTask(({ unlockGuard }) => unlockGuard.savePin(pin)),
    finishPinSetup: () =>
      enqueueSessionTask(() => {
        if (state.getState().status === 'pinSetup') lifecycle.unlockSession();
      }),
    unlockWithPin: (pin) => attemptUnlock((unlockGuard) => unlockGuard.verifyPin(pin)),

    async unlockWithBiometrics(prompt) {
      const result = await services.biometrics.authenticate(prompt);
      if (result === 'cancelled') return;
      await attemptUnlock((unlockGuard) =>
        unlockGuard.recordBiometricAttempt(result === 'success'),
      );
    },
    /** @returns {Promise<'success' | 'failed' | 'cancelled'>} A failure here uses no attempt. */
    async enableBiometrics(prompt) {
      const result = await services.biometrics.authenticate(prompt);
      if (result === 'success') await setBiometricsEnabled(true);
      return result;
    },
    disableBiometrics: () => setBiometricsEnabled(false),
  };
}
