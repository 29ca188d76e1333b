/** Every error code that the server returns, with its HTTP status. The app translates by code. */
const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_payload: 400,
  invalid_cursor: 400,
  invalid_owner: 400,
  reason_required: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  admin_required: 403,
  forbidden: 403,
  out_of_scope: 403,
  own_sale: 403,
  not_found: 404,
  client_not_found: 404,
  already_decided: 409,
  client_has_signed_sale: 409,
  dependent_limit: 409,
  email_taken: 409,
  invalid_transition: 409,
  price_mismatch: 409,
  version_conflict: 409,
  scope_changed: 410,
  server_restored: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 502,
};

export class ApiError extends Error {
  /** @param {Record<string, string>} [fieldErrors] Validation error codes by field. */
  constructor(code, message, fieldErrors) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.fieldErrors = fieldErrors;
  }
}

export class ConflictError extends ApiError {
  constructor(serverRecord) {
    super('version_conflict', `record ${serverRecord.id} is at version ${serverRecord.version}`);
    this.serverRecord = serverRecord;
  }
}

/** A wrong setting or command-line argument, reported to the operator without a stack trace. */
export class UsageError extends Error {}

/** Returns `record`, or throws `not_found` if it is null. */
export function requireFound(record, description) {
  if (!record) throw new ApiError('not_found', `${description} was not found`);
  return record;
}
