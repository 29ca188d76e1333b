import { Router } from 'express';
import { readOption } from '../../pages/input.js';
import { loadPage } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import { listAuditEntries } from '../../repositories/backOffice/auditEntries.js';
import { AUDIT_ACTIONS, describeAuditEntry } from './auditDescriptions.js';
import { readListFilters } from './filters.js';

export function createAuditRouter({ database }) {
  const router = Router();

  router.get('/', (request, response) => {
    const form = readListFilters(database, request, response);
    const action = readOption(request.query, 'action', AUDIT_ACTIONS);
    const filters = { ...form.period, actorId: form.userId, action };
    const describeEntry = (entry) => describeAuditEntry(entry, { ...response.locals, database });
    const listRows = (range) =>
      form.isValid ? listAuditEntries(database, filters, range).map(describeEntry) : [];
    renderPage(response, 'audit', {
      title: response.locals.t('navigation.audit'),
      form,
      action,
      actions: AUDIT_ACTIONS,
      page: loadPage(request.query, listRows),
    });
  });

  return router;
}
