import { Router } from 'express';
import { readFields, readText } from '../../../pages/input.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { getDraftEntry, removeRegion, saveRegion } from '../../../services/catalog/editing.js';
import { countRegionPlans, getRegionKey, listEntries } from '../../../services/catalog/entries.js';
import {
  createSubmitHandler,
  paginateItems,
  redirectWithFlash,
  renderCatalogPage,
  renderTabPage,
  sortByName,
} from './page.js';
import { getFormRevision, readRevision } from './revision.js';

export function createRegionRouter(context) {
  const { database } = context;
  const router = Router();

  function renderForm(request, response, failure, region) {
    const { regionCode } = request.params;
    const { entries } = loadDraft(database);
    renderCatalogPage(response, 'regionForm', {
      title: response.locals.t(regionCode ? 'catalog.regions.edit' : 'catalog.regions.add'),
      name: region?.name ?? readText(request.body, 'name'),
      isRemovable: Boolean(regionCode) && countRegionPlans(entries, regionCode) === 0,
      revision: getFormRevision(request, region, failure),
      failure,
    });
  }

  router.get('/regions', (request, response) => {
    const draft = loadDraft(database);
    const page = paginateItems(request.query, sortByName(listEntries(draft.entries, 'region')));
    const regions = page.rows.map((region) => ({
      ...region,
      planCount: countRegionPlans(draft.entries, region.code),
      isChanged: draft.changes.has(getRegionKey(region.code)),
    }));
    renderTabPage(response, 'regions', { database, draft, page, regions });
  });

  router.get('/regions/new', (request, response) => renderForm(request, response, null));

  router.get('/regions/:regionCode/edit', (request, response) => {
    const region = getDraftEntry(loadDraft(database), getRegionKey(request.params.regionCode));
    renderForm(request, response, null, region);
  });

  router.post(
    ['/regions/new', '/regions/:regionCode/edit'],
    createSubmitHandler(renderForm, (request, response) => {
      const editRegion = readText(request.body, 'intent') === 'remove' ? removeRegion : saveRegion;
      editRegion(context, request.user, {
        regionCode: request.params.regionCode,
        values: readFields(request.body, ['name']),
        revision: readRevision(request),
      });
      redirectWithFlash(response, '/regions', 'catalog.savedToDraft');
    }),
  );

  return router;
}
