import { LANGUAGES } from '@soleira/domain';
import { getAcceptedLanguage } from '../routes/requestLanguage.js';
import { readCookie, writeCookie } from './cookies.js';
import { readOption } from './input.js';

const THEMES = ['system', 'light', 'dark'];
const PREFERENCE_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** A query parameter such as `?language=en` selects a preference, and a cookie retains it. */
function resolvePreference(request, response, name, options) {
  const selection = readOption(request.query, name, options);
  if (!selection) return options.find((option) => option === readCookie(request, name));
  writeCookie(response, name, selection, { maxAge: PREFERENCE_LIFETIME_MS });
  return selection;
}

export function resolvePreferences(request, response) {
  const browserLanguage = getAcceptedLanguage(request);
  return {
    language: resolvePreference(request, response, 'language', LANGUAGES) ?? browserLanguage,
    theme: resolvePreference(request, response, 'theme', THEMES) ?? 'system',
  };
}
