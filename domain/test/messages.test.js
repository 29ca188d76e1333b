import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getMessages } from '../src/documents/messages/index.js';
import { ACCOMMODATIONS, COVERAGES, LANGUAGES, RELATIONSHIPS, SEXES } from '../src/index.js';

describe('document messages', () => {
  it('has the same keys in both languages', () => {
    assert.deepEqual(Object.keys(getMessages('pt-BR')), Object.keys(getMessages('en')));
  });

  for (const [group, expectedKeys] of [
    ['sexes', SEXES],
    ['coverages', COVERAGES],
    ['accommodations', ACCOMMODATIONS],
    ['relationships', ['holder', ...RELATIONSHIPS]],
    ['clauses', ['ageAdjustment', 'withdrawal', 'approval', 'electronicSignature']],
  ]) {
    for (const language of LANGUAGES) {
      it(`has all ${group} in ${language}`, () => {
        assert.deepEqual(Object.keys(getMessages(language)[group]), expectedKeys);
      });
    }
  }
});
