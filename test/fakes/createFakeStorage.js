/** Serves as both `secureStore` and `preferences`. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      // expo-secure-store enforces both rules on the phone.
      if (!/^[\w.-]+$/.test(key)) {
        throw new Error(`key must contain only letters, digits, ".", "-" and "_", received ${key}`);
      }
      if (typeof value !== 'string') {
        throw new Error(`value of ${key} must be a string, received ${typeof value}`);
      }
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },

    listKeys: () => [...items.keys()],
  };
}
