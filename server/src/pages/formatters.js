import {
  formatAddress,
  formatAgeBand,
  formatAmount,
  formatInteger,
  formatMoney,
  formatPhone,
  formatTaxId,
  formatVerificationCode,
  isCalendarDate,
  LANGUAGES,
} from '@soleira/domain';
import { OFFICE_TIME_ZONE } from '../calendar.js';

const LOCALE_BY_LANGUAGE = { 'pt-BR': 'pt-BR', en: 'en-GB' };

function formatInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** The returned function accepts an instant or a calendar date. */
function createDateFormatter(language, options) {
  const formatter = new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
    ...options,
    timeZone: OFFICE_TIME_ZONE,
  });
  // Noon in UTC is on the same calendar date in the office time zone.
  return (value) => formatter.format(new Date(isCalendarDate(value) ? `${value}T12:00Z` : value));
}

function createFormatters(language) {
  const date = { day: '2-digit', month: language === 'en' ? 'short' : '2-digit', year: 'numeric' };
  return {
    formatAddress,
    formatAgeBand,
    formatAmount,
    formatInitials,
    formatMoney,
    formatPhone,
    formatTaxId,
    formatVerificationCode,
    formatInteger: (value) => formatInteger(value, language),
    formatDate: createDateFormatter(language, date),
    formatDateTime: createDateFormatter(language, { ...date, hour: '2-digit', minute: '2-digit' }),
    formatMonth: createDateFormatter(language, { month: 'long', year: 'numeric' }),
  };
}

const FORMATTERS = new Map(LANGUAGES.map((language) => [language, createFormatters(language)]));

export function getFormatters(language) {
  return FORMATTERS.get(language);
}
