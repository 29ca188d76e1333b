import { Router } from 'express';
import { readText } from '../../../pages/input.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { savePastedGrid } from '../../../services/catalog/editing.js';
import { listEntries } from '../../../services/catalog/entries.js';
import { parsePastedGrid } from '../../../services/catalog/parsing/pastedGrid.js';
import { createSubmitHandler, redirectWithFlash, renderCatalogPage, sortByName } from './page.js';

/** Parses the pasted text, and adds to each column the plan chosen in `plan1`, `plan2` and so on. */
function readColumns(body) {
  return parsePastedGrid(readText(body, 'text')).map((column, index) => ({
    ...column,
    planId: readText(body, `plan${index + 1}`),
  }));
}

export function createPasteRouter(context) {
  const router = Router();

  function renderStep(request, response, view, data) {
    const { entries } = loadDraft(context.database);
    renderCatalogPage(response, view, {
      title: response.locals.t('catalog.paste.title'),
      text: readText(request.body, 'text'),
      plans: sortByName(listEntries(entries, 'plan')),
      regions: sortByName(listEntries(entries, 'region')),
      ...data,
    });
  }

  function renderTextStep(request, response, failure = null) {
    renderStep(request, response, 'pasteText', { failure });
  }

  function renderMappingStep(request, response, failure = null) {
    const columns = readColumns(request.body);
    const regionCode = readText(request.body, 'region');
    renderStep(request, response, 'pasteMapping', { columns, regionCode, failure });
  }

  const saveMapping = createSubmitHandler(renderMappingStep, (request, response) => {
    const count = savePastedGrid(context, request.user, {
      columns: readColumns(request.body),
      regionCode: readText(request.body, 'region'),
      overwriteRevision: readText(request.body, 'overwriteRevision'),
    });
    redirectWithFlash(response, '/review', 'catalog.paste.saved', { count });
  });

  router.get('/paste', (request, response) => renderTextStep(request, response));

  router.post(
    '/paste',
    createSubmitHandler(renderTextStep, (request, response) => {
      const step = readText(request.body, 'step');
      if (step === 'save') return saveMapping(request, response);
      if (step === 'text') return renderTextStep(request, response);
      return renderMappingStep(request, response);
    }),
  );

  return router;
}
