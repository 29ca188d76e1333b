import { deleteCookie, readCookie, writeCookie } from './cookies.js';

/**
 * Shows `text` once, on the next page.
 *
 * @param {'success' | 'info' | 'warning' | 'error'} tone
 */
export function setFlash(response, text, tone = 'success') {
  writeCookie(response, 'flash', `${tone}:${text}`);
}

export function consumeFlash(request, response) {
  const match = readCookie(request, 'flash')?.match(/^(success|info|warning|error):(.*)$/s);
  if (!match) return null;
  deleteCookie(response, 'flash');
  return { tone: match[1], text: match[2] };
}
