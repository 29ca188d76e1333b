import { Router } from 'express';
import { readText } from '../../../pages/input.js';
import { findUserById } from '../../../repositories/users.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { publishDraft } from '../../../services/catalog/publish.js';
import {
  discardDraft,
  keepChange,
  reviewDraft,
  undoChange,
} from '../../../services/catalog/review.js';
import {
  CATALOG_URL,
  createSubmitHandler,
  paginateItems,
  redirectWithFlash,
  renderTabPage,
} from './page.js';
import { readRevision } from './revision.js';

const ACTIONS = [
  { path: '/publish', run: publishDraft, nextPath: '', messageKey: 'catalog.review.published' },
  { path: '/discard', run: discardDraft, nextPath: '', messageKey: 'catalog.review.discarded' },
  { path: '/undo', run: undoChange, nextPath: '/review', messageKey: 'catalog.review.undone' },
  { path: '/keep', run: keepChange, nextPath: '/review', messageKey: 'catalog.review.kept' },
];

export function createReviewRouter(context) {
  const { database } = context;
  const router = Router();

  function renderReview(request, response, failure) {
    const draft = loadDraft(database);
    const review = reviewDraft(draft);
    const page = paginateItems(request.query, review.differences);
    const getEditorName = (userId) =>
      userId ? findUserById(database, userId).name : response.locals.t('common.commandLine');
    if (failure) response.locals.pageUrl = `${CATALOG_URL}/review`;
    renderTabPage(response, 'review', { database, draft, review, page, getEditorName, failure });
  }

  router.get('/review', (request, response) => renderReview(request, response, null));

  for (const { path, run, nextPath, messageKey } of ACTIONS) {
    router.post(
      path,
      createSubmitHandler(renderReview, (request, response) => {
        run(context, request.user, {
          revision: readRevision(request),
          key: readText(request.body, 'key'),
          acceptWarnings: Boolean(request.body.acceptWarnings),
        });
        redirectWithFlash(response, nextPath, messageKey);
      }),
    );
  }

  return router;
}
