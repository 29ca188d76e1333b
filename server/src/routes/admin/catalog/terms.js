import { Router } from 'express';
import { readFields, readText } from '../../../pages/input.js';
import { getDefaultTerms, saveDefaultTerms } from '../../../services/catalog/defaultTerms.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { createSubmitHandler, redirectWithFlash, renderTabPage } from './page.js';
import { getFormRevision, readRevision } from './revision.js';

export function createTermsRouter(context) {
  const { database } = context;
  const router = Router();

  function renderForm(request, response, failure) {
    const savedTerms = getDefaultTerms(database);
    renderTabPage(response, 'terms', {
      database,
      draft: loadDraft(database),
      terms: failure ? readText(request.body, 'terms') : savedTerms,
      revision: getFormRevision(request, savedTerms, failure),
      failure,
    });
  }

  router.get('/terms', (request, response) => renderForm(request, response, null));

  router.post(
    '/terms',
    createSubmitHandler(renderForm, (request, response) => {
      const values = readFields(request.body, ['terms']);
      saveDefaultTerms(context, request.user, { values, revision: readRevision(request) });
      redirectWithFlash(response, '/terms', 'catalog.terms.saved');
    }),
  );

  return router;
}
