import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import {
  addCalendarDays,
  calculateAge,
  getBirthday,
  getFirstDayOfNextMonth,
  isCalendarDate,
  isInstant,
  toCalendarDate,
  toLocalDate,
} from '../src/index.js';

for (const timeZone of ['America/Sao_Paulo', 'Pacific/Auckland']) {
  describe(`in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    // São Paulo had no midnight on 2007-10-14, when daylight saving time began.
    it('completes a year on the birthday', () => {
      assert.equal(calculateAge('2007-10-14', '2026-10-14'), 19);
    });

    it('keeps the previous age until the birthday', () => {
      assert.equal(calculateAge('2007-10-14', '2026-10-13'), 18);
    });

    it('keeps a calendar date through a round trip to Date', () => {
      assert.equal(toCalendarDate(toLocalDate('2007-10-14')), '2007-10-14');
    });

    it('reads the local date at both ends of the day', () => {
      const instants = [new Date(2027, 0, 19, 0, 0), new Date(2027, 0, 19, 23, 59)];

      assert.deepEqual(instants.map(toCalendarDate), ['2027-01-19', '2027-01-19']);
    });

    it('adds days across a daylight saving transition and a year end', () => {
      assert.equal(addCalendarDays('2007-09-25', 100), '2008-01-03');
    });
  });
}

describe('a 29 February birthday', () => {
  it('has not completed on 28 February of a common year', () => {
    assert.equal(calculateAge('2008-02-29', '2027-02-28'), 18);
  });

  it('completes on 1 March of a common year', () => {
    assert.equal(calculateAge('2008-02-29', '2027-03-01'), 19);
  });

  it('stays on 29 February in a leap year', () => {
    assert.equal(getBirthday('2008-02-29', 20), '2028-02-29');
  });
});

describe('getFirstDayOfNextMonth', () => {
  it('does not skip February from 31 January', () => {
    assert.equal(getFirstDayOfNextMonth('2027-01-31'), '2027-02-01');
  });

  it('moves from December to the next year', () => {
    assert.equal(getFirstDayOfNextMonth('2026-12-01'), '2027-01-01');
  });
});

describe('isCalendarDate', () => {
  for (const value of ['2027-12-31', '2028-02-29', '2000-02-29']) {
    it(`accepts ${value}`, () => {
      assert.equal(isCalendarDate(value), true);
    });
  }

  for (const value of ['2001-02-31', '1900-02-29', '2027-04-31', '2027-13-01', '2027-1-9', null]) {
    it(`rejects ${value}`, () => {
      assert.equal(isCalendarDate(value), false);
    });
  }
});

describe('isInstant', () => {
  for (const value of ['2027-01-19T18:14:00.000Z', '2027-01-19T18:14:00Z']) {
    it(`accepts ${value}`, () => {
      assert.equal(isInstant(value), true);
    });
  }

  for (const value of ['2027-01-19T15:14:00-03:00', '2027-02-30T10:00:00Z', '2027-01-19', 0]) {
    it(`rejects ${value}`, () => {
      assert.equal(isInstant(value), false);
    });
  }
});
