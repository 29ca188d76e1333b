import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveLanguage, TRANSLATIONS } from '@i18n/translator';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return flattenMessages(TRANSLATIONS[language])
    .map(([key]) => key)
    .sort();
}

function mapPlaceholdersByKey(language) {
  const listPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    flattenMessages(TRANSLATIONS[language]).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

function listLiteralKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(
        /\bt\(\s*'([\w.]+)'/g,
      ),
    ])
    .map((match) => match[1]);
}

test('both languages have the same keys', () => {
  expect(listKeys('pt-BR')).toEqual(listKeys('en'));
});

test('both languages use the same placeholders in each message', () => {
  expect(mapPlaceholdersByKey('pt-BR')).toEqual(mapPlaceholdersByKey('en'));
});

test('every key that the source names has a message', () => {
  const definedKeys = listKeys('en');

  const missingKeys = listLiteralKeysInSource().filter(
    (key) => !definedKeys.includes(key) && !definedKeys.includes(`${key}.other`),
  );

  expect(missingKeys).toEqual([]);
});

test.each([
  [['en-GB', 'pt-BR'], 'en'],
  [['pt-PT', 'en-US'], 'pt-BR'],
  [['es-AR', 'en-US'], 'en'],
  [['es-AR'], 'pt-BR'],
])('phone languages %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
