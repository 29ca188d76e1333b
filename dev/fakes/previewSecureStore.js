const PREFIX = 'secureStore.';

/** Unencrypted: the preview holds only test accounts. */
export const previewSecureStore = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(PREFIX + key),
};
