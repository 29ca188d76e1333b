import { TZDate } from '@date-fns/tz';
import { addCalendarDays, splitCalendarDate, toCalendarDate } from '@soleira/domain';

/** The back office shows times, and starts days and months, in this time zone. */
export const OFFICE_TIME_ZONE = 'America/Sao_Paulo';

/** @param {Date | string} instant */
export function toOfficeDate(instant) {
  return toCalendarDate(new TZDate(instant, OFFICE_TIME_ZONE));
}

function getDayStart(calendarDate) {
  const { year, month, day } = splitCalendarDate(calendarDate);
  return new Date(new TZDate(year, month - 1, day, OFFICE_TIME_ZONE)).toISOString();
}

/**
 * Returns the instants that bound two inclusive calendar dates; `endAt` is exclusive. An empty date
 * gives an empty bound.
 */
export function getOfficePeriod(firstDate, lastDate) {
  return {
    startAt: firstDate && getDayStart(firstDate),
    endAt: lastDate && getDayStart(addCalendarDays(lastDate, 1)),
  };
}
