const MINUTE_MS = 60_000;
const MORNING_HOUR = 9;

function getMorningAfter(now, dayCount) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayCount, MORNING_HOUR);
}

function truncateToMinute(timeMs) {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns the one-tap follow-up times by name, in the local time zone. */
export function suggestFollowUpTimes(now) {
  return {
    inOneHour: new Date(truncateToMinute(now.getTime()) + 60 * MINUTE_MS),
    tomorrow: getMorningAfter(now, 1),
    inThreeDays: getMorningAfter(now, 3),
    inOneWeek: getMorningAfter(now, 7),
  };
}

/**
 * Returns the instant for a time picked to the minute. The next minute may be a second away, and
 * would be past before the form is saved, so it becomes one full minute after `now`.
 */
export function toFollowUpInstant(pickedTime, now) {
  const pickedMs = truncateToMinute(pickedTime.getTime());
  const isFuture = pickedMs > now.getTime();
  return new Date(
    isFuture ? Math.max(pickedMs, now.getTime() + MINUTE_MS) : pickedMs,
  ).toISOString();
}
