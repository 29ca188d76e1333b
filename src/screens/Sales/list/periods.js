import { addCalendarDays } from '@soleira/domain';

function getMonthToDate(lastDate) {
  return { firstDate: `${lastDate.slice(0, 7)}-01`, lastDate };
}

const DATE_RANGE_BY_PRESET = {
  today: (today) => ({ firstDate: today, lastDate: today }),
  last7Days: (today) => ({ firstDate: addCalendarDays(today, -6), lastDate: today }),
  thisMonth: getMonthToDate,
  lastMonth: (today) => getMonthToDate(addCalendarDays(getMonthToDate(today).firstDate, -1)),
};

export const PERIOD_PRESETS = Object.keys(DATE_RANGE_BY_PRESET);

/** @param {string | object | null} period One of PERIOD_PRESETS, a date range, or null for any date. */
export function resolveDateRange(period, today) {
  return PERIOD_PRESETS.includes(period) ? DATE_RANGE_BY_PRESET[period](today) : period;
}
