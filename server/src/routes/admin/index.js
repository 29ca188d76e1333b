import { Router } from 'express';
import { createErrorPageHandler, throwNotFound } from '../../pages/errorPages.js';
import { createPageMiddleware } from '../../pages/middleware.js';
import { createAuditRouter } from './audit.js';
import { createCatalogRouter } from './catalog/index.js';
import { createClientsRouter } from './clients.js';
import { parseAdminForm } from './forms.js';
import { createOverviewRouter } from './overview.js';
import { createSaleReviewRouter } from './saleReview.js';
import { createSalesListRouter } from './salesList.js';
import { createSessionRouter, requireAdmin } from './session.js';
import { createSuggestionsRouter } from './suggestions.js';
import { createTeamsRouter } from './teams.js';
import { createUsersRouter } from './users.js';

export function createAdminRouter(context) {
  const router = Router();
  router.use(createPageMiddleware(context));
  router.use(createSessionRouter(context));
  router.use(requireAdmin(context), parseAdminForm);
  router.use(createOverviewRouter(context));
  router.use('/sales', createSalesListRouter(context), createSaleReviewRouter(context));
  router.use('/clients', createClientsRouter(context));
  router.use('/users', createUsersRouter(context));
  router.use('/teams', createTeamsRouter(context));
  router.use('/audit', createAuditRouter(context));
  router.use('/suggestions', createSuggestionsRouter(context));
  router.use('/catalog', createCatalogRouter(context));
  router.use(throwNotFound);
  router.use(createErrorPageHandler(context));
  return router;
}
