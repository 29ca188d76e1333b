import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@soleira/domain';
import { I18n } from 'i18n-js';

/** Merges the JSON files, one for each area, in the directory of `language`. */
export function loadMessages(language) {
  const directory = path.join(import.meta.dirname, language);
  const readMessages = (fileName) =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.assign({}, ...fileNames.map(readMessages));
}

const i18n = new I18n(
  Object.fromEntries(LANGUAGES.map((language) => [language, loadMessages(language)])),
  { missingBehavior: 'error' },
);

export function createTranslator(language) {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
