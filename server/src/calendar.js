import { TZDate } from '@date-fns/tz';
import { splitCalendarDate, toCalendarDate } from '@soleira/domain';

/** The back office shows times, and starts days and months, in this time zone. */
export const OFFICE_TIME_ZONE = 'America/Sao_Paulo';

/** @param {Date | string} instant */
export function toOfficeDate(instant) {
  return toCalendarDate(new TZDate(instant, OFFICE_TIME_ZONE));
}

/** Returns the instant at which `calendarDate` starts in the office time zone. */
export function getOfficeDayStart(calendarDate) {
  const { year, month, day } = splitCalendarDate(calendarDate);
  return new Date(new TZDate(year, month - 1, day, OFFICE_TIME_ZONE)).toISOString();
}
