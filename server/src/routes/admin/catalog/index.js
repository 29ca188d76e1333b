import { Router } from 'express';
import { createImportRouter } from './import.js';
import { setViewHelpers } from './page.js';
import { createPasteRouter } from './paste.js';
import { createPlanRouter } from './plans.js';
import { createPriceRouter } from './prices.js';
import { createRegionRouter } from './regions.js';
import { createReviewRouter } from './review.js';
import { createTermsRouter } from './terms.js';
import { createVersionRouter } from './versions.js';

export function createCatalogRouter(context) {
  const router = Router();
  router.use(setViewHelpers);
  router.use(createPlanRouter(context));
  router.use(createPriceRouter(context));
  router.use(createPasteRouter(context));
  router.use(createRegionRouter(context));
  router.use(createTermsRouter(context));
  router.use(createReviewRouter(context));
  router.use(createVersionRouter(context));
  router.use(createImportRouter(context));
  return router;
}
