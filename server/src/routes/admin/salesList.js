import { extractDigits } from '@soleira/domain';
import { Router } from 'express';
import { toOfficeDate } from '../../calendar.js';
import { ApiError } from '../../errors.js';
import { readOption } from '../../pages/input.js';
import { loadPage } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import {
  countSubmittedSales,
  listSales,
  prepareSaleSearch,
} from '../../repositories/backOffice/sales.js';
import { recordAudit } from '../../services/audit.js';
import { writeSalesCsv } from '../../services/backOffice/salesExport.js';
import { readListFilters } from './filters.js';

// No stored sale is `signed`: the server makes it `submitted` on arrival.
const STATUSES = ['submitted', 'approved', 'rejected', 'proposal', 'draft', 'cancelled'];

export function createSalesListRouter(context) {
  const { database, clock } = context;
  const router = Router();

  function readSaleFilters(request, response) {
    const form = readListFilters(database, request, response);
    const status = readOption(request.query, 'status', STATUSES);
    if (!form.isValid) return { form, status, filters: null };
    // A copied proposal number often includes its label, as in "Nº 2027-48301927".
    const [proposalNo] = form.values.query.match(/\b\d{4}-\d{8}\b/) ?? [];
    const search = prepareSaleSearch(
      database,
      proposalNo ? [extractDigits(proposalNo)] : form.terms,
    );
    const isOldestFirst = status === 'submitted';
    return {
      form,
      status,
      filters: { ...form.period, ownerId: form.userId, status, search, isOldestFirst },
    };
  }

  router.get('/', (request, response) => {
    const { form, status, filters } = readSaleFilters(request, response);
    renderPage(response, 'sales/list', {
      title: response.locals.t('navigation.sales'),
      form,
      status,
      statuses: STATUSES,
      submittedCount: countSubmittedSales(database),
      page: loadPage(request.query, (range) =>
        filters ? listSales(database, filters, range) : [],
      ),
    });
  });

  router.post('/export', async (request, response) => {
    const { t } = response.locals;
    const { form, status, filters } = readSaleFilters(request, response);
    if (!filters) {
      throw new ApiError('invalid_request', `invalid filters: ${Object.keys(form.errors)}`);
    }

    // The entry precedes the data, so that an interrupted download is also on record.
    recordAudit(context, request.user, 'sales_exported', { filters: { status, ...form.values } });
    response.attachment(t('salesExport.fileName', { date: toOfficeDate(clock.getNow()) }));
    try {
      await writeSalesCsv(database, { filters, t, output: response });
    } catch (error) {
      const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelled) throw error;
    }
  });

  return router;
}
