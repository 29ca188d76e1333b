function createJsonItem(keyValueStore, key) {
  return {
    read: async () => JSON.parse(await keyValueStore.getItem(key)),
    write: (value) => keyValueStore.setItem(key, JSON.stringify(value)),
    delete: () => keyValueStore.deleteItem(key),
  };
}

/** Every value that the session keeps outside the user's database. An absent item reads as null. */
export function createSessionStorage({ secureStore, preferences }) {
  return {
    /** `{ user, token }` */
    account: createJsonItem(secureStore, 'account'),
    /** `{ elapsedMs, observedAtMs }` */
    offlineTime: createJsonItem(secureStore, 'offline-time'),
    /** The id of the user whose data is being deleted. */
    pendingDeletion: createJsonItem(secureStore, 'pending-deletion'),
    /** Not in the keychain, where it would outlive an iOS uninstall and the work that it counts. */
    signOutNotice: createJsonItem(preferences, 'sign-out-notice'),
    getDatabaseKeyItem: (userId) => createJsonItem(secureStore, `database-key.${userId}`),
    getUnlockItem: (userId) => createJsonItem(secureStore, `unlock.${userId}`),
  };
}
