import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  CONTACT_OUTCOMES,
  CONTACT_TYPES,
  RELATIONSHIPS,
  REVIEW_FLAGS,
  ROLES,
  SALE_STATUSES,
  SEXES,
} from '@soleira/domain';
import { loadMessages } from '../../src/i18n/index.js';
import { AUDIT_ACTIONS } from '../../src/routes/admin/auditDescriptions.js';
import { createBackOffice } from './browser.js';

function readSourceFiles(relativeDirectory, extension) {
  const directory = path.join(import.meta.dirname, '../..', relativeDirectory);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function listSourceMatches(pattern) {
  const sources = [...readSourceFiles('src', '.js'), ...readSourceFiles('views', '.ejs')];
  return sources.flatMap((source) => [...source.matchAll(pattern)].map(([, text]) => text));
}

/** Returns a `[key, placeholders]` entry for each message and each group of messages. */
function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, new Set(value.match(/%\{\w+\}/g))]]
      : [[prefix + name, null], ...listPlaceholders(value, `${prefix}${name}.`)],
  );
}

function listMissingKeys(keys) {
  const knownKeys = new Map(listPlaceholders(loadMessages('en')));
  return keys.filter((key) => !knownKeys.has(key));
}

test('has the same keys and placeholders in both languages', () => {
  const english = new Map(listPlaceholders(loadMessages('en')));
  const portuguese = new Map(listPlaceholders(loadMessages('pt-BR')));

  assert.deepEqual(portuguese, english);
});

test('defines each top-level key in one file only', () => {
  const files = readSourceFiles('src/i18n/en', '.json');

  const keys = files.flatMap((json) => Object.keys(JSON.parse(json)));

  assert.deepEqual(keys, [...new Set(keys)]);
});

test('has a message for each key that the code names', () => {
  const keys = listSourceMatches(/\bt\('([\w.]+)'/g);

  assert.deepEqual(listMissingKeys(keys), []);
});

test('has a label for each enum value', () => {
  const valuesByScope = {
    roles: ROLES,
    sexes: SEXES,
    relationships: RELATIONSHIPS,
    reviewFlags: REVIEW_FLAGS,
    saleStatuses: SALE_STATUSES,
    'history.types': CONTACT_TYPES,
    'history.outcomes': CONTACT_OUTCOMES,
    'audit.actions': AUDIT_ACTIONS,
  };

  const keys = Object.entries(valuesByScope).flatMap(([scope, values]) =>
    values.map((value) => `${scope}.${value}`),
  );

  assert.deepEqual(listMissingKeys(keys), []);
});

test('describes each audit action that the server records', () => {
  const actions = listSourceMatches(/recordAudit\([^,]+,[^,]+,\s*'(\w+)'/g);

  const unknownActions = actions.filter((action) => !AUDIT_ACTIONS.includes(action));

  assert.deepEqual(unknownActions, []);
});

for (const [language, expectedTitle] of [
  ['en-US,en;q=0.9', 'Sign in'],
  ['pt-BR,pt;q=0.9,en;q=0.8', 'Entrar'],
  ['de', 'Entrar'],
]) {
  test(`shows "${expectedTitle}" to a browser that accepts ${language}`, async () => {
    const { browser } = createBackOffice({ language });

    const page = await browser.open('/admin/sign-in');

    assert.equal(page.getText('h1'), expectedTitle);
  });
}

test("keeps the user's language over the browser's", async () => {
  const { browser } = createBackOffice({ language: 'en' });
  await browser.open('/admin/sign-in?language=pt-BR');

  const page = await browser.open('/admin/sign-in');

  assert.equal(page.getText('h1'), 'Entrar');
});
