import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { listContractClauses } from '../src/documents/index.js';

// Contracts are rendered again from their snapshots, so rewording a clause would alter contracts
// that are already signed. New wording needs a new snapshot format version, not a new hash here.
const FORMAT_1_CLAUSES_SHA_256 = '936aa29224f058bdfad3092eb540efae3b90c9930bf59d0ec285be1082c0f632';

test('the clauses of snapshot format 1 are unchanged', () => {
  const clausesJson = JSON.stringify(['pt-BR', 'en'].map(listContractClauses));

  const hash = createHash('sha256').update(clausesJson).digest('hex');

  assert.equal(hash, FORMAT_1_CLAUSES_SHA_256);
});
