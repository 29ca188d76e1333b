import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { canTransition, isSaleEditable, SALE_STATUSES } from '../src/index.js';

describe('sale status', () => {
  for (const [fromStatus, expected] of [
    ['draft', ['proposal', 'cancelled']],
    ['proposal', ['signed', 'cancelled']],
    ['signed', ['submitted']],
    ['submitted', ['approved', 'rejected']],
    ['approved', []],
    ['rejected', []],
    ['cancelled', []],
  ]) {
    it(`moves from ${fromStatus} to ${expected.join(' or ') || 'no other status'}`, () => {
      const nextStatuses = SALE_STATUSES.filter((status) => canTransition(fromStatus, status));

      assert.deepEqual(nextStatuses, expected);
    });
  }

  it('allows edits only to a draft or a proposal', () => {
    assert.deepEqual(SALE_STATUSES.filter(isSaleEditable), ['draft', 'proposal']);
  });
});
