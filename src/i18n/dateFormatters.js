import { isCalendarDate, toLocalDate } from '@soleira/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';

const LOCALES = { en: enUS, 'pt-BR': ptBR };
const RELATIVE_DAY_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function toDate(value) {
  return isCalendarDate(value) ? toLocalDate(value) : new Date(value);
}

/** Each formatter takes a calendar date, an instant or a Date, and uses the local time zone. */
export function createDateFormatters({ t, language }, today) {
  /** @param {string} formatName A key of `common.dateFormats`. */
  function formatDate(value, formatName = 'long') {
    const text = format(toDate(value), t(`common.dateFormats.${formatName}`), {
      locale: LOCALES[language],
    });
    // Brazilian Portuguese writes only the first day of a month as an ordinal.
    return (text[0].toUpperCase() + text.slice(1)).replace(/\b1 de /, '1º de ');
  }

  function formatTime(value) {
    return format(toDate(value), 'HH:mm');
  }

  /** "Today", "19 Jan", or "19 Jan 2026" in another year. */
  function formatDay(value) {
    const relativeDay =
      RELATIVE_DAY_BY_OFFSET[differenceInCalendarDays(toDate(value), toDate(today))];
    if (relativeDay) return t(`common.relativeDays.${relativeDay}`);
    const isThisYear = toDate(value).getFullYear() === toDate(today).getFullYear();
    return formatDate(value, isThisYear ? 'short' : 'shortWithYear');
  }

  function formatDateTime(value) {
    return `${formatDay(value)}, ${formatTime(value)}`;
  }

  return { formatDate, formatTime, formatDay, formatDateTime };
}
