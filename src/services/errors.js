/** An expected failure. Screens show the translation of `errors.<code>`. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
