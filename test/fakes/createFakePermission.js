/** `requestResult` is the user's answer to the prompt, which appears only while undetermined. */
export function createFakePermission({
  permission = 'undetermined',
  requestResult = 'granted',
} = {}) {
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = requestResult;
      return permission;
    },

    isGranted: () => permission === 'granted',
    setPermission(value) {
      permission = value;
    },
    setRequestResult(value) {
      requestResult = value;
    },
  };
}
