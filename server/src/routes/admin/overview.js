import { addCalendarDays, getFirstDayOfNextMonth } from '@soleira/domain';
import { Router } from 'express';
import { toOfficeDate } from '../../calendar.js';
import { readText } from '../../pages/input.js';
import { loadPage } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import {
  countDeactivatedOwners,
  listUnsyncedReps,
} from '../../repositories/backOffice/accounts.js';
import { countSubmittedSales, listSales } from '../../repositories/backOffice/sales.js';
import { listTotalsByOwner, listTotalsByPlan } from '../../repositories/backOffice/saleTotals.js';
import { getCurrentCatalogVersion } from '../../repositories/catalogVersions.js';
import { summarizeMonth } from '../../services/backOffice/overview.js';

const ROW_COUNT = 6;
const UNSYNCED_DAY_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

function toMonth(calendarDate) {
  return calendarDate.slice(0, 7);
}

function readMonth(query, today) {
  const text = readText(query, 'month');
  const isPastMonth = /^2\d{3}-(0[1-9]|1[0-2])$/.test(text) && text < toMonth(today);
  const firstDate = `${isPastMonth ? text : toMonth(today)}-01`;
  return {
    firstDate,
    previous: toMonth(addCalendarDays(firstDate, -1)),
    next: isPastMonth ? toMonth(getFirstDayOfNextMonth(firstDate)) : null,
  };
}

export function createOverviewRouter({ database, clock }) {
  const router = Router();

  router.get('/', ({ query }, response) => {
    const today = toOfficeDate(clock.getNow());
    const month = readMonth(query, today);
    const summary = summarizeMonth(database, month.firstDate);
    const syncedBefore = new Date(clock.getNow() - UNSYNCED_DAY_COUNT * DAY_MS).toISOString();
    const loadTable = (parameter, listRows, filter) =>
      loadPage(query, (range) => listRows(database, filter, range), {
        parameter,
        pageSize: ROW_COUNT,
      });

    renderPage(response, 'overview/index', {
      title: response.locals.t('navigation.overview'),
      styles: ['overview'],
      today,
      month,
      summary,
      hasCatalog: getCurrentCatalogVersion(database) > 0,
      deactivatedOwnerCount: countDeactivatedOwners(database),
      submittedCount: countSubmittedSales(database),
      submittedSales: listSales(
        database,
        { status: 'submitted', isOldestFirst: true },
        { limit: ROW_COUNT, offset: 0 },
      ),
      repPage: loadTable('repPage', listTotalsByOwner, summary.period),
      planPage: loadTable('planPage', listTotalsByPlan, summary.period),
      unsyncedPage: loadTable('unsyncedPage', listUnsyncedReps, syncedBefore),
      unsyncedDayCount: UNSYNCED_DAY_COUNT,
    });
  });

  return router;
}
