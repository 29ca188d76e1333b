export const logger = {
  /** Reaches Metro in development, and logcat or the iOS system log in a release build. */
  logError: (message, error) => console.error(message, error.stack ?? error),
};
