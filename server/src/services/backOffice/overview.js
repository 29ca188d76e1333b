import { addCalendarDays, getFirstDayOfNextMonth } from '@soleira/domain';
import { getOfficePeriod } from '../../calendar.js';
import { sumClosedSales } from '../../repositories/backOffice/saleTotals.js';

/**
 * Totals the sales that were signed in a month and not rejected, for each day and in all.
 *
 * @param {string} firstDate The month's first calendar date.
 */
export function summarizeMonth(database, firstDate) {
  const days = [];
  const endDate = getFirstDayOfNextMonth(firstDate);
  for (let date = firstDate; date < endDate; date = addCalendarDays(date, 1)) {
    days.push({ date, ...sumClosedSales(database, getOfficePeriod(date, date)) });
  }
  const sumField = (field) => days.reduce((sum, day) => sum + day[field], 0);
  return {
    days,
    period: getOfficePeriod(firstDate, days.at(-1).date),
    saleCount: sumField('saleCount'),
    beneficiaryCount: sumField('beneficiaryCount'),
    monthlyTotalCents: sumField('monthlyTotalCents'),
  };
}
