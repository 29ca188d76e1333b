import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createLogger } from './logger.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createResetLimiters, createSignInLimiters } from './middleware/rateLimits.js';
import { createAssetRouter } from './pages/assets.js';
import { createAdminRouter } from './routes/admin/index.js';
import { createApiRouter } from './routes/api.js';
import { createPasswordRouter } from './routes/password.js';

/**
 * Builds the HTTP application. Services receive the same dependencies as their `context`.
 *
 * @param {object} dependencies.mailer Has Nodemailer's `sendMail`.
 * @param {{ getNow: () => Date }} dependencies.clock
 * @param {{ publicUrl: string, mailFrom: string, trustedProxies?: string[] }} dependencies.config
 */
export function createApp({ database, mailer, clock, config, logger = createLogger() }) {
  // The API and the web pages count attempts together.
  const limiters = { signInLimiters: createSignInLimiters(), resetLimiters: createResetLimiters() };
  const context = { database, mailer, clock, config, logger, ...limiters };
  const app = express();
  app.set('etag', false);
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxies);
  // Most sync responses are smaller than this, and not worth a compressor's 256 KB of state.
  app.use(compression({ threshold: '4kb' }));
  const setBrowserHeaders = helmet();
  app.get('/', setBrowserHeaders, (_request, response) => response.redirect('/admin'));
  app.use('/assets', setBrowserHeaders, createAssetRouter());
  app.use('/admin', setBrowserHeaders, createAdminRouter(context));
  app.use('/password', setBrowserHeaders, createPasswordRouter(context));
  app.use(createApiRouter(context));
  app.use(createErrorHandler(logger));
  return app;
}
