// Each list starts with its narrowest limit. A request refused there does not count towards the
// address, so one person's retries cannot lock out an office that shares it.
import { HOUR, ipKeyGenerator, MINUTE, rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';
import { readText } from '../pages/input.js';
import { hashSha256 } from '../services/tokens.js';

function getAddressKey(request) {
  return ipKeyGenerator(request.ip);
}

/** The hash bounds the memory that one key takes. */
function getEmailKey({ body }) {
  return hashSha256(readText(body, 'email').trim().toLowerCase());
}

function getEmailAndAddressKey(request) {
  return `${getEmailKey(request)} ${getAddressKey(request)}`;
}

function createLimiter(options) {
  const message = `exceeded the limit of ${options.limit} attempts in ${options.windowMs / MINUTE} minutes`;
  return rateLimit({
    ...options,
    handler: (_request, _response, next) => next(new ApiError('rate_limited', message)),
  });
}

/**
 * Returns middleware that counts failed sign-ins, meaning responses with a status of 400 or above.
 * It reads `request.body.email`, so it must follow the body parser.
 */
export function createSignInLimiters() {
  const options = { windowMs: 15 * MINUTE, skipSuccessfulRequests: true };
  return [
    createLimiter({ ...options, limit: 10, keyGenerator: getEmailAndAddressKey }),
    createLimiter({ ...options, limit: 100, keyGenerator: getEmailKey }),
    createLimiter({ ...options, limit: 500, keyGenerator: getAddressKey }),
  ];
}

export function createResetLimiters() {
  return [
    createLimiter({ windowMs: HOUR, limit: 5, keyGenerator: getEmailKey }),
    createLimiter({ windowMs: HOUR, limit: 200, keyGenerator: getAddressKey }),
  ];
}
