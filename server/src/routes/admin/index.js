import { Router } from 'express';
import { createErrorPageHandler, throwNotFound } from '../../pages/errorPages.js';
import { createPageMiddleware } from '../../pages/middleware.js';
import { createAccountRouter, requireAdmin } from './account.js';
import { createCatalogRouter } from './catalog/index.js';
import { parseAdminForm } from './forms.js';

export function createAdminRouter(context) {
  const router = Router();
  router.use(createPageMiddleware(context));
  router.use(createAccountRouter(context));
  router.use(requireAdmin(context), parseAdminForm);
  router.use('/catalog', createCatalogRouter(context));
  router.use(throwNotFound);
  router.use(createErrorPageHandler(context));
  return router;
}
