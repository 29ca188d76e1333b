import { requestSession } from '../api/accountApi';
import { createObservableState } from '../observable';
import { openUserStore } from '../userStore';

const SESSION_KEY = 'session';
const SIGNED_OUT = { status: 'signedOut', user: null, store: null };

/** Owns the stored session and the signed-in user's store. */
export function createSessionController(services) {
  const { secureStore, crypto } = services;
  const state = createObservableState({ ...SIGNED_OUT, status: 'restoring' });

  async function getDatabaseKey(userId) {
    const storageKey = `database-key.${userId}`;
    const databaseKey = (await secureStore.getItem(storageKey)) ?? crypto.createRandomHex(32);
    await secureStore.setItem(storageKey, databaseKey);
    return databaseKey;
  }

  async function endSession() {
    const { store } = state.getState();
    state.updateState(SIGNED_OUT);
    await secureStore.deleteItem(SESSION_KEY);
    await store?.close();
  }

  async function openSession({ token, user }) {
    const store = await openUserStore(services, {
      user,
      token,
      databaseKey: await getDatabaseKey(user.id),
      onAuthenticated: () => {},
      onUnauthorized: endSession,
      onUserChanged: (currentUser) => state.updateState({ user: currentUser }),
    });
    state.updateState({ status: 'signedIn', user, store });
    store.syncEngine.start();
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    async restoreSession() {
      const session = JSON.parse(await secureStore.getItem(SESSION_KEY));
      if (session) await openSession(session);
      else state.updateState(SIGNED_OUT);
    },
    async signIn(credentials) {
      const session = await requestSession(services, credentials);
      await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
      await openSession(session);
    },
    close: () => state.getState().store?.close(),
  };
}
