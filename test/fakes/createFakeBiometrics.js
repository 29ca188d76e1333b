export function createFakeBiometrics({ isAvailable = false, result = 'success' } = {}) {
  const prompts = [];
  return {
    isAvailable: async () => isAvailable,
    async authenticate(prompt) {
      prompts.push(prompt);
      return result;
    },

    prompts,
    /** @param {'success' | 'failed' | 'cancelled'} value The result of every later prompt. */
    setResult(value) {
      result = value;
    },
  };
}
