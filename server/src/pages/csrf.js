import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../errors.js';
import { createToken, hashSha256 } from '../services/tokens.js';
import { readCookie, writeCookie } from './cookies.js';
import { readText } from './input.js';

function createVisitorSecret(response) {
  const secret = createToken();
  writeCookie(response, 'visitor', secret);
  return secret;
}

/** Derives the token from the session cookie or, before sign-in, from a random cookie. */
export function deriveCsrfToken(request, response) {
  const secret =
    readCookie(request, 'session') ??
    readCookie(request, 'visitor') ??
    createVisitorSecret(response);
  return hashSha256(`csrf:${secret}`);
}

export function verifyCsrfToken(request, response, next) {
  if (request.method === 'GET' || request.method === 'HEAD') return next();
  const received = Buffer.from(readText(request.body, 'csrfToken'));
  const expected = Buffer.from(response.locals.csrfToken);
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new ApiError('forbidden', 'csrfToken is missing or belongs to another session');
  }
  next();
}
