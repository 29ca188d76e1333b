import { Router } from 'express';
import { requireFound } from '../../../errors.js';
import { loadPage } from '../../../pages/pagination.js';
import {
  findCatalog,
  findPublication,
  listPublications,
} from '../../../repositories/catalogVersions.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { exportCatalog } from '../../../services/catalog/exportCatalog.js';
import { republishVersion, reviewVersion } from '../../../services/catalog/publish.js';
import {
  createSubmitHandler,
  paginateItems,
  redirectWithFlash,
  renderCatalogPage,
  renderTabPage,
} from './page.js';
import { readRevision } from './revision.js';

export function createVersionRouter(context) {
  const { database } = context;
  const router = Router();

  function getPublication({ params }) {
    const publication = findPublication(database, Number(params.catalogVersion));
    return requireFound(publication, `catalogVersion ${params.catalogVersion}`);
  }

  function renderVersion(request, response, failure) {
    const { t, formatDateTime } = response.locals;
    const publication = getPublication(request);
    const draft = loadDraft(database);
    const review = reviewVersion(draft, findCatalog(database, publication.catalogVersion));
    renderCatalogPage(response, 'version', {
      title: t('catalog.versions.title', { date: formatDateTime(publication.publishedAt) }),
      publication,
      isCurrent: publication.catalogVersion === draft.catalogVersion,
      review,
      page: paginateItems(request.query, review.differences),
      failure,
    });
  }

  function sendExport(request, response, catalogVersion) {
    const { t, language } = response.locals;
    const csv = exportCatalog(context, request.user, { catalogVersion, language });
    const suffix = catalogVersion ?? t('catalog.exportDraftSuffix');
    response.attachment(t('catalog.exportFileName', { suffix })).send(csv);
  }

  router.get('/versions', (request, response) => {
    const page = loadPage(request.query, (range) => listPublications(database, range));
    renderTabPage(response, 'versions', { database, draft: loadDraft(database), page });
  });

  router.get('/versions/:catalogVersion', (request, response) => {
    renderVersion(request, response, null);
  });

  router.post(
    '/versions/:catalogVersion',
    createSubmitHandler(renderVersion, (request, response) => {
      republishVersion(context, request.user, {
        catalogVersion: getPublication(request).catalogVersion,
        revision: readRevision(request),
        acceptWarnings: Boolean(request.body.acceptWarnings),
      });
      redirectWithFlash(response, '/versions', 'catalog.review.published');
    }),
  );

  router.get('/versions/:catalogVersion/export', (request, response) => {
    sendExport(request, response, getPublication(request).catalogVersion);
  });

  router.get('/export', (request, response) => sendExport(request, response, null));

  return router;
}
