import { Router } from 'express';
import { readText } from '../../../pages/input.js';
import { CatalogError } from '../../../services/catalog/CatalogError.js';
import { countDifferences } from '../../../services/catalog/differences.js';
import { LEADING_COLUMNS, TRAILING_COLUMNS } from '../../../services/catalog/exportCatalog.js';
import { importCatalog } from '../../../services/catalog/importCatalog.js';
import { describeIgnoredContent, formatColumnNames } from '../../../services/catalog/messages.js';
import { createSubmitHandler, renderCatalogPage } from './page.js';

function renderForm(request, response, failure) {
  const { t, language } = response.locals;
  renderCatalogPage(response, 'import', {
    title: t('catalog.import.title'),
    columnNames: {
      required: formatColumnNames(LEADING_COLUMNS, language),
      optional: formatColumnNames(TRAILING_COLUMNS, language),
    },
    failure,
  });
}

export function createImportRouter(context) {
  const router = Router();

  router.get('/import', (request, response) => renderForm(request, response, null));

  router.post(
    '/import',
    createSubmitHandler(renderForm, async (request, response) => {
      if (request.isFileTooLarge) throw new CatalogError([{ code: 'file_too_large' }]);
      if (!request.file) throw new CatalogError([{ code: 'file_required' }]);
      const { buffer: content, originalname: fileName } = request.file;
      const overwriteRevision = readText(request.body, 'overwriteRevision');
      const input = { content, fileName, overwriteRevision };
      const { summary, differences, warnings } = await importCatalog(context, request.user, input);
      renderCatalogPage(response, 'importResult', {
        title: response.locals.t('catalog.import.resultTitle'),
        fileName,
        summary,
        hasChanges: differences.length > 0,
        changeCounts: countDifferences(differences),
        ignoredContent: describeIgnoredContent(response.locals, summary.ignored),
        warnings,
      });
    }),
  );

  return router;
}
