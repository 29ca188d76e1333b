import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildClientSearchText, normalizeText, splitSearchTerms } from '../src/index.js';
import { buildClient } from './builders.js';

function matchesQuery(client, query) {
  return splitSearchTerms(query).every((term) => buildClientSearchText(client).includes(term));
}

describe('client search', () => {
  const client = buildClient({
    name: 'João da Silva',
    taxId: '01234567890',
    phone: '19900000142',
    street: 'Rua das Acácias',
    district: 'Cambuí',
  });

  for (const query of [
    'silva joao',
    'JOÃO',
    '012.345.678-90',
    '012.345',
    'silva 012.345',
    '(19) 90000-0142',
    '+55 19 9000',
    'acacias cambui',
  ]) {
    it(`matches "${query}"`, () => {
      assert.equal(matchesQuery(client, query), true);
    });
  }

  for (const query of ['davila', 'd’avila', 'avila']) {
    it(`matches D'Ávila with "${query}"`, () => {
      assert.equal(matchesQuery(buildClient({ name: "Ana D'Ávila" }), query), true);
    });
  }

  for (const query of ['joao souza', '987.654']) {
    it(`does not match "${query}"`, () => {
      assert.equal(matchesQuery(client, query), false);
    });
  }

  it('has no terms for a blank query', () => {
    assert.deepEqual(splitSearchTerms('  '), []);
  });
});

describe('normalizeText', () => {
  it('sorts an accented initial with its base letter', () => {
    const sortKeys = ['Fábio', 'Érico', 'eva', 'Edu'].map(normalizeText);

    assert.deepEqual(sortKeys.sort(), ['edu', 'erico', 'eva', 'fabio']);
  });
});
