import {
  countSalesByStatus,
  getPeriod,
  listClosedSalesTrend,
  summarizeClosedSales,
} from './saleStatistics';
import { getToday } from './time';

/** A supervisor's totals cover the team. A rep's omit sales inherited with a reassigned client. */
export async function getHomeSummary(store) {
  const { database, user } = store;
  const today = getToday(store);
  const ownerId = user.role === 'supervisor' ? null : user.id;
  const [[monthTotals], weeklyTrend, statusCounts, anyClient] = await Promise.all([
    summarizeClosedSales(store, { periods: [getPeriod('month', today)], ownerId }),
    listClosedSalesTrend(store, { unit: 'week', lastDate: today, ownerId }),
    countSalesByStatus(store),
    database.selectOne('SELECT 1 FROM clients WHERE deleted = 0 LIMIT 1'),
  ]);
  return { monthTotals, weeklyTrend, statusCounts, hasClients: anyClient !== null };
}
