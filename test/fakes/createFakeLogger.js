export function createFakeLogger() {
  const entries = [];
  return {
    logError: (message, error) => void entries.push({ message, error }),

    entries,
  };
}
