import { ApiError } from '../errors.js';

function describeError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    const message = `request body exceeds the limit of ${error.limit / 1024 / 1024} MB`;
    return new ApiError('payload_too_large', message);
  }
  if (error.status >= 400 && error.status < 500) {
    const code = error.status === 404 ? 'not_found' : 'invalid_request';
    return { status: error.status, code, message: error.message };
  }
  return new ApiError('internal_error', 'the server could not complete the request');
}

export function createErrorHandler(logger) {
  return (error, request, response, _next) => {
    const { status, code, message } = describeError(error);
    if (status >= 500) logger.error({ err: error, method: request.method, path: request.path });
    response.status(status).json({ code, message });
  };
}
