const NAME_PREFIX = 'soleira_';

/** Browsers discard a Secure cookie over plain HTTP, so the attribute follows `publicUrl`. */
export function buildCookieOptions({ publicUrl }) {
  return { httpOnly: true, sameSite: 'lax', secure: new URL(publicUrl).protocol === 'https:' };
}

export function readCookie(request, name) {
  const value = request.cookies[NAME_PREFIX + name];
  return typeof value === 'string' && value ? value : null;
}

export function writeCookie(response, name, value, options) {
  response.cookie(NAME_PREFIX + name, value, { ...response.locals.cookieOptions, ...options });
}

export function deleteCookie(response, name) {
  response.clearCookie(NAME_PREFIX + name, response.locals.cookieOptions);
}
