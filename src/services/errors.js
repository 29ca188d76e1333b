/** An expected failure. Screens show the translation of `errors.<code>`. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Logs `error` unless it is an AppError, because the user sees only a general message for it. */
export function logUnexpectedError({ logger }, message, error) {
  if (!(error instanceof AppError)) logger.logError(message, error);
}
