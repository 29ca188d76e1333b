import { ApiError } from '../errors.js';

function describeError(error, { method, path }) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    const message = `request body exceeds the limit of ${error.limit / 1024 / 1024} MB`;
    return new ApiError('payload_too_large', message);
  }
  if (error.status === 404)
    return new ApiError('not_found', `route ${method} ${path} was not found`);
  if (error.status >= 400 && error.status < 500) {
    return { status: error.status, code: 'invalid_request', message: error.message };
  }
  return new ApiError('internal_error', 'the server could not complete the request');
}

export function createErrorHandler(logger) {
  return (error, request, response, _next) => {
    const { status, code, message } = describeError(error, request);
    if (status >= 500) logger.error({ err: error, method: request.method, path: request.path });
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message });
  };
}
