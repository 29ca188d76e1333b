import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestFollowUpTimes, toFollowUpInstant, validateContactForm } from '../src/index.js';

const NOW = new Date(2027, 0, 31, 10, 0, 50);

function buildContact(overrides) {
  return { type: 'visit', outcome: 'interested', text: '', at: NOW.toISOString(), ...overrides };
}

test('suggests 09:00 local time for a later day', () => {
  assert.deepEqual(suggestFollowUpTimes(NOW).tomorrow, new Date(2027, 1, 1, 9));
});

test('drops the seconds of a picked time', () => {
  const instant = toFollowUpInstant(new Date(2027, 0, 31, 14, 30, 50), NOW);

  assert.equal(instant, new Date(2027, 0, 31, 14, 30).toISOString());
});

test('makes the next minute a full minute away', () => {
  const instant = toFollowUpInstant(new Date(2027, 0, 31, 10, 1), NOW);

  assert.equal(instant, new Date(2027, 0, 31, 10, 1, 50).toISOString());
});

test('rejects a follow-up in the current minute', () => {
  const followUpAt = toFollowUpInstant(NOW, NOW);

  assert.deepEqual(validateContactForm(buildContact({ followUpAt })), { followUpAt: 'past_time' });
});

test('rejects a contact with neither outcome nor note', () => {
  const errors = validateContactForm(buildContact({ outcome: null, text: ' ' }));

  assert.deepEqual(errors, { outcome: 'outcome_or_note_required' });
});

test('accepts a note without an outcome', () => {
  assert.deepEqual(validateContactForm(buildContact({ outcome: null, text: 'Sent the PDF' })), {});
});
