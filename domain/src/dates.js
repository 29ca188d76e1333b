// Calendar dates are `YYYY-MM-DD` strings, which compare correctly with `<` and `>`.
// Instants are ISO 8601 strings in UTC, as `Date.prototype.toISOString` writes them.

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?Z$/;

function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function countDaysInMonth(year, month) {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

function buildCalendarDate(year, month, day) {
  const padNumber = (value, length) => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function splitCalendarDate(calendarDate) {
  return {
    year: Number(calendarDate.slice(0, -6)),
    month: Number(calendarDate.slice(-5, -3)),
    day: Number(calendarDate.slice(-2)),
  };
}

export function isCalendarDate(value) {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) return false;
  const { year, month, day } = splitCalendarDate(value);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

export function isInstant(value) {
  return (
    typeof value === 'string' && INSTANT_PATTERN.test(value) && isCalendarDate(value.slice(0, 10))
  );
}

/** Returns the calendar date of `date` in the local time zone. */
export function toCalendarDate(date) {
  return buildCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns local noon, because midnight does not exist on some daylight saving transition days. */
export function toLocalDate(calendarDate) {
  const { year, month, day } = splitCalendarDate(calendarDate);
  return new Date(year, month - 1, day, 12);
}

export function addCalendarDays(calendarDate, dayCount) {
  const date = toLocalDate(calendarDate);
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}

export function getFirstDayOfNextMonth(calendarDate) {
  const { year, month } = splitCalendarDate(calendarDate);
  return month === 12 ? buildCalendarDate(year + 1, 1, 1) : buildCalendarDate(year, month + 1, 1);
}

/** Returns the date on which `age` is reached. 29 February becomes 1 March in common years. */
export function getBirthday(birthDate, age) {
  const { year, month, day } = splitCalendarDate(birthDate);
  return day > countDaysInMonth(year + age, month)
    ? buildCalendarDate(year + age, 3, 1)
    : buildCalendarDate(year + age, month, day);
}

/** Returns completed years. It uses no `Date`, so the time zone cannot change the result. */
export function calculateAge(birthDate, today) {
  const yearDifference = splitCalendarDate(today).year - splitCalendarDate(birthDate).year;
  return today >= getBirthday(birthDate, yearDifference) ? yearDifference : yearDifference - 1;
}
