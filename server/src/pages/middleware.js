import cookieParser from 'cookie-parser';
import express from 'express';
import helmet from 'helmet';
import { createTranslator } from '../i18n/index.js';
import { buildCookieOptions } from './cookies.js';
import { deriveCsrfToken, verifyCsrfToken } from './csrf.js';
import { getFormatters } from './formatters.js';
import { resolvePreferences } from './preferences.js';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  frameSrc: ["'self'"],
  imgSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
};

/** Sets the security headers and the `response.locals` that every HTML page needs. */
export function createPageMiddleware({ config }) {
  const setPageLocals = (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    response.locals.cookieOptions = buildCookieOptions(config);
    const { language, theme } = resolvePreferences(request, response);
    Object.assign(response.locals, getFormatters(language), {
      language,
      theme,
      t: createTranslator(language),
      csrfToken: deriveCsrfToken(request, response),
      pageUrl: request.originalUrl,
    });
    next();
  };
  return [
    helmet.contentSecurityPolicy({ useDefaults: false, directives: CONTENT_SECURITY_POLICY }),
    cookieParser(),
    setPageLocals,
  ];
}

/** Parses a form that needs no session, such as sign-in, and verifies its CSRF token. */
export const parsePublicForm = [express.urlencoded({ limit: '16kb' }), verifyCsrfToken];
