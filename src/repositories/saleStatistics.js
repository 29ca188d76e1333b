import { CLOSED_STATUSES, SALE_STATUSES, toLocalDate } from '@soleira/domain';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { JSON_LIST } from './sql';

const TREND_PERIOD_COUNT = 6;

const CALENDAR_UNITS = {
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
};

const TOTALS = `count(*) AS saleCount, coalesce(sum(beneficiaryCount), 0) AS beneficiaryCount,
  coalesce(sum(monthlyTotalCents), 0) AS monthlyTotalCents`;

// A closed sale always has `signedAt`. The coalesce matches the index.
const IS_CLOSED_IN_PERIOD = `status IN ${JSON_LIST}
  AND coalesce(signedAt, createdAt) >= ? AND coalesce(signedAt, createdAt) < ?`;

/**
 * Returns the inclusive start and exclusive end of a local week or month, as instants.
 *
 * @param {'week' | 'month'} unit
 * @param {number} [offset] Units from the period that contains `calendarDate`.
 */
export function getPeriod(unit, calendarDate, offset = 0) {
  const { getStart, addUnits } = CALENDAR_UNITS[unit];
  return [offset, offset + 1].map((unitCount) =>
    getStart(addUnits(toLocalDate(calendarDate), unitCount)).toISOString(),
  );
}

/** Returns the totals of each period. Without `ownerId`, they cover all owners. */
export function summarizeClosedSales({ database }, { periods, ownerId = null }) {
  const selects = periods.map(
    (_period, index) => `SELECT ${index} AS periodIndex, ${TOTALS} FROM visible_sales
      WHERE ${IS_CLOSED_IN_PERIOD} AND ownerId = coalesce(?, ownerId)`,
  );
  return database.selectAll(
    `SELECT saleCount, beneficiaryCount, monthlyTotalCents
     FROM (${selects.join(' UNION ALL ')}) ORDER BY periodIndex`,
    periods.flatMap((period) => [JSON.stringify(CLOSED_STATUSES), ...period, ownerId]),
  );
}

export function summarizeClosedSalesByOwner({ database }, period) {
  return database.selectAll(
    `SELECT ownerId, ${TOTALS} FROM visible_sales WHERE ${IS_CLOSED_IN_PERIOD} GROUP BY ownerId`,
    [JSON.stringify(CLOSED_STATUSES), ...period],
  );
}

/** Returns the totals of the weeks or months that end with that of `lastDate`, oldest first. */
export function listClosedSalesTrend(store, { unit, lastDate, ownerId }) {
  const periods = Array.from({ length: TREND_PERIOD_COUNT }, (_value, index) =>
    getPeriod(unit, lastDate, index + 1 - TREND_PERIOD_COUNT),
  );
  return summarizeClosedSales(store, { periods, ownerId });
}

/** @returns {Promise<{ status: string, saleCount: number }[]>} Every status, in lifecycle order. */
export function countSalesByStatus({ database }) {
  return database.selectAll(
    `SELECT value AS status, (SELECT count(*) FROM visible_sales WHERE status = value) AS saleCount
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(SALE_STATUSES)],
  );
}
