import { calculateAge } from '@soleira/domain';
import { Router } from 'express';
import { toOfficeDate } from '../../calendar.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readFields } from '../../pages/input.js';
import { loadPage } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import { findAccount } from '../../repositories/backOffice/accounts.js';
import {
  listClients,
  listClientsByTaxId,
  listDependents,
  listDuplicateTaxIds,
} from '../../repositories/backOffice/clients.js';
import { listClientHistory } from '../../repositories/backOffice/historyEntries.js';
import { listSales } from '../../repositories/backOffice/sales.js';
import { hasDuplicateTaxId } from '../../repositories/clients.js';
import { getClient } from '../../services/backOffice/clients.js';
import { reassignClient, resolveNewOwner } from '../../services/backOffice/reassignment.js';
import { createClientFormRouter } from './clientForm.js';
import { readListFilters } from './filters.js';

const MAX_CLIENTS_PER_TAX_ID = 10;

export function createClientsRouter(context) {
  const { database, clock } = context;
  const router = Router();

  function renderClient(
    { clientRecord: client, query },
    response,
    { newOwner = '', errors = {} } = {},
  ) {
    const today = toOfficeDate(clock.getNow());
    const addAge = (person) => ({ ...person, age: calculateAge(person.birthDate, today) });
    const loadSection = (parameter, listRows) =>
      loadPage(query, listRows, { parameter, pageSize: 10 });
    renderPage(response, 'clients/detail', {
      title: client.name,
      client: addAge(client),
      owner: findAccount(database, client.ownerId),
      dependents: listDependents(database, client.id).map(addAge),
      hasDuplicate: hasDuplicateTaxId(database, { clientId: client.id, taxId: client.taxId }),
      salePage: loadSection('salePage', (range) =>
        listSales(database, { clientId: client.id }, range),
      ),
      historyPage: loadSection('historyPage', (range) =>
        listClientHistory(database, client.id, range),
      ),
      newOwner,
      errors,
    });
  }

  router.param('clientId', (request, _response, next, clientId) => {
    request.clientRecord = getClient(database, clientId);
    next();
  });

  router.get('/', (request, response) => {
    const form = readListFilters(database, request, response);
    const filters = { terms: form.terms, ownerId: form.userId };
    renderPage(response, 'clients/list', {
      title: response.locals.t('navigation.clients'),
      form,
      page: loadPage(request.query, (range) =>
        form.isValid ? listClients(database, filters, range) : [],
      ),
    });
  });

  router.get('/duplicates', (request, response) => {
    const addClients = (group) => ({
      ...group,
      clients: listClientsByTaxId(database, group.taxId, MAX_CLIENTS_PER_TAX_ID),
    });
    renderPage(response, 'clients/duplicates', {
      title: response.locals.t('clients.duplicates.title'),
      page: loadPage(
        request.query,
        (range) => listDuplicateTaxIds(database, range).map(addClients),
        { pageSize: 10 },
      ),
    });
  });

  router.get('/:clientId', (request, response) => renderClient(request, response));

  router.use('/:clientId/edit', createClientFormRouter(context));

  router.post('/:clientId/reassign', (request, response) => {
    const { t } = response.locals;
    const client = request.clientRecord;
    const { newOwner, formerOwnerId } = readFields(request.body, ['newOwner', 'formerOwnerId']);
    const clientUrl = `/admin/clients/${client.id}`;
    if (client.deleted || client.ownerId !== formerOwnerId) {
      setFlash(response, t('reassignment.outdated'), 'warning');
      return response.redirect(303, clientUrl);
    }
    try {
      const owner = resolveNewOwner(database, newOwner, client.ownerId);
      reassignClient(context, request.user, client, owner.id);
      setFlash(response, t('reassignment.done', { count: 1, name: owner.name }));
      response.redirect(303, clientUrl);
    } catch (error) {
      const errors = translateFieldErrors(response, error);
      response.locals.pageUrl = clientUrl;
      renderClient(request, response.status(error.status), { newOwner, errors });
    }
  });

  return router;
}
