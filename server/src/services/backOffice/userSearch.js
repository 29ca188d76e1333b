import { normalizeText } from '@soleira/domain';
import { listAccountNames } from '../../repositories/backOffice/accounts.js';
import { findUserByEmail } from '../../repositories/users.js';
import { searchByName } from './searchByName.js';

export function searchUsers(database, { query, ...filters }) {
  return searchByName(listAccountNames(database, filters), query);
}

/** Returns the text that identifies `user` in a picker. Names alone are not unique. */
export function formatUserReference({ name, email }) {
  return `${name} (${email})`;
}

/** "Ana" must not resolve to "Juliana", who would then receive someone else's clients. */
function hasWholeWords(name, text) {
  const nameWords = normalizeText(name).split(' ');
  return normalizeText(text)
    .split(' ')
    .every((word) => nameWords.includes(word));
}

/**
 * Resolves a picker's text: a reference, an e-mail, or words that only one user's name has.
 *
 * @returns {{ user?: object, errorCode?: string }} Empty for empty `text`.
 */
export function resolveUserReference(database, text, filters) {
  if (!text) return {};
  const user = findUserByEmail(database, text.match(/ \((\S+)\)$/)?.[1] ?? text);
  if (user) return { user };

  const matches = searchUsers(database, { ...filters, query: text }).filter(({ name }) =>
    hasWholeWords(name, text),
  );
  const exactMatches = matches.filter(({ name }) => normalizeText(name) === normalizeText(text));
  const candidates = exactMatches.length > 0 ? exactMatches : matches;
  if (candidates.length === 1) return { user: candidates[0] };
  return { errorCode: candidates.length === 0 ? 'user_not_found' : 'user_ambiguous' };
}
