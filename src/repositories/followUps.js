// A follow-up is open while its entry is the client's latest contact. It belongs to the client's
// owner, and to a supervisor who wrote it.
import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';

import { getCurrentInstant } from './time';

const FOLLOW_UP_GROUPS = ['overdue', 'today', 'upcoming'];
const PREVIEW_COUNT_PER_GROUP = 2;
const LAST_INSTANT = '9999-12-31T23:59:59.999Z';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 64;

const IS_IN_RANGE = 'followUpAt > ? AND followUpAt <= ?';

const OPEN_FOLLOW_UPS = `
  SELECT entryId AS id, clientId, followUpAt, client.name AS clientName, client.phone
  FROM latest_contacts CROSS JOIN clients AS client ON client.id = clientId
  WHERE ? IN (client.ownerId, authorId) AND client.deleted = 0 AND ${IS_IN_RANGE}`;

/** Returns the exclusive start and inclusive end of `followUpAt` for each group. */
function getRangesByGroup(store) {
  const now = getCurrentInstant(store);
  const dayEnd = endOfDay(now).toISOString();
  return {
    all: ['', LAST_INSTANT],
    overdue: ['', now],
    today: [now, dayEnd],
    upcoming: [dayEnd, LAST_INSTANT],
  };
}

/** Returns a page of open follow-ups, earliest first, each with its `group`. */
export async function listFollowUps(store, { group = 'all', limit, offset = 0 }) {
  const ranges = getRangesByGroup(store);
  const rows = await store.database.selectAll(
    `SELECT follow_up.*, type, outcome
     FROM (${OPEN_FOLLOW_UPS} ORDER BY followUpAt LIMIT ? OFFSET ?) AS follow_up
     CROSS JOIN history_entries USING (id)
     ORDER BY follow_up.followUpAt`,
    [store.user.id, ...ranges[group], limit, offset],
  );
  return rows.map((row) => ({
    ...row,
    group: FOLLOW_UP_GROUPS.find((name) => row.followUpAt <= ranges[name][1]),
  }));
}

/** @returns {Promise<{ all: number, overdue: number, today: number, upcoming: number }>} */
export function countFollowUps(store) {
  const ranges = getRangesByGroup(store);
  const groupCounts = FOLLOW_UP_GROUPS.map(
    (group) => `count(*) FILTER (WHERE ${IS_IN_RANGE}) AS ${group}`,
  );
  return store.database.selectOne(
    `SELECT count(*) AS "all", ${groupCounts} FROM (${OPEN_FOLLOW_UPS})`,
    [...FOLLOW_UP_GROUPS.flatMap((group) => ranges[group]), store.user.id, ...ranges.all],
  );
}

/** Lists the first follow-ups of each group, so that many overdue ones cannot hide today's. */
export async function listFollowUpPreview(store) {
  const pages = await Promise.all(
    FOLLOW_UP_GROUPS.map((group) =>
      listFollowUps(store, { group, limit: PREVIEW_COUNT_PER_GROUP }),
    ),
  );
  return pages.flat();
}

/**
 * Lists the nearest future follow-ups, preceded by those due in the last day: Android can deliver an
 * alarm late, and omitting its follow-up would cancel it.
 */
export async function listReminderFollowUps(store) {
  const now = getCurrentInstant(store);
  const listInRange = (start, end) =>
    store.database.selectAll(
      `SELECT id, clientId, clientName, followUpAt FROM (${OPEN_FOLLOW_UPS})
       ORDER BY followUpAt LIMIT ${MAX_REMINDER_COUNT}`,
      [store.user.id, start, end],
    );
  return [
    ...(await listInRange(subDays(now, 1).toISOString(), now)),
    ...(await listInRange(now, LAST_INSTANT)),
  ];
}
