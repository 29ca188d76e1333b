import path from 'node:path';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { requireBearerToken } from '../middleware/authentication.js';
import { createAccountRouter } from './account.js';
import { createCatalogDownloadRouter } from './catalog.js';
import { createSalesRouter } from './sales.js';
import { createSyncRouter } from './sync.js';

const API_SPEC_PATH = path.join(import.meta.dirname, '../../openapi.yaml');
const PROTECTED_PATHS = ['/auth/logout', '/me', '/team', '/catalog', '/sync', '/changes', '/sales'];

export function createApiRouter(context) {
  const router = express.Router();
  // Helmet's other headers concern documents in a browser, and would add 600 bytes to a response.
  router.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  // Before the validator, which would refuse the HEAD requests that uptime monitors send.
  router.get('/health', (_request, response) => {
    context.database.pragma('schema_version');
    response.json({ status: 'ok' });
  });
  router.use(PROTECTED_PATHS, requireBearerToken(context));
  router.use(express.json({ limit: '2mb' }));
  router.use(OpenApiValidator.middleware({ apiSpec: API_SPEC_PATH, validateSecurity: false }));
  router.use(
    createSyncRouter(context),
    createCatalogDownloadRouter(context),
    createAccountRouter(context),
    createSalesRouter(context),
  );
  return router;
}
