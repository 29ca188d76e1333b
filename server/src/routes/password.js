import { checkEmail, collectErrors, hasErrors } from '@soleira/domain';
import { Router } from 'express';
import { createErrorPageHandler, throwNotFound } from '../pages/errorPages.js';
import { readText } from '../pages/input.js';
import { createPageMiddleware, parsePublicForm } from '../pages/middleware.js';
import { renderCardPage } from '../pages/render.js';
import { buildUrl } from '../pages/urls.js';
import {
  findPasswordTokenUser,
  requestPasswordReset,
  resetPassword,
} from '../services/passwordReset.js';
import { checkNewPassword, PASSWORD_LENGTH } from '../services/passwords.js';

function renderPasswordPage(response, name, data) {
  const title = response.locals.t(`password.${name}.title`);
  renderCardPage(response, `password/${name}`, { title, errors: {}, ...data });
}

function renderForm(response, user, errors = {}) {
  renderPasswordPage(response, 'form', { email: user.email, limits: PASSWORD_LENGTH, errors });
}

function renderExpired(response) {
  renderPasswordPage(response.status(410), 'expired');
}

/** The pages on which a user asks for a link, and sets a password through it. */
export function createPasswordRouter(context) {
  const router = Router();
  router.use(createPageMiddleware(context));

  function requireTokenUser(request, response, next) {
    request.user = findPasswordTokenUser(context, readText(request.query, 'token'));
    if (request.user) next();
    else renderExpired(response);
  }

  router.get('/', requireTokenUser, ({ user }, response) => renderForm(response, user));

  router.post('/', requireTokenUser, parsePublicForm, async (request, response) => {
    const password = readText(request.body, 'password');
    const errors = collectErrors({
      password: checkNewPassword(password),
      confirmation: readText(request.body, 'confirmation') !== password && 'password_mismatch',
    });
    if (hasErrors(errors)) return renderForm(response.status(400), request.user, errors);

    const user = await resetPassword(context, {
      token: readText(request.query, 'token'),
      password,
    });
    if (user) response.redirect(303, buildUrl('/password/saved', { role: user.role }));
    else renderExpired(response);
  });

  router.get('/saved', ({ query }, response) => {
    renderPasswordPage(response, 'saved', { isAdmin: readText(query, 'role') === 'admin' });
  });

  router.get('/forgot', (_request, response) => renderPasswordPage(response, 'forgot'));

  function requireEmail(request, response, next) {
    const email = readText(request.body, 'email').trim();
    const errors = collectErrors({ email: checkEmail(email) });
    if (hasErrors(errors)) renderPasswordPage(response.status(400), 'forgot', { email, errors });
    else next();
  }

  async function sendResetLink({ body }, response) {
    // Responding first keeps the response time from revealing which accounts exist.
    response.redirect(303, '/password/sent');
    await requestPasswordReset(context, {
      email: readText(body, 'email'),
      language: response.locals.language,
    });
  }

  router.post('/forgot', parsePublicForm, requireEmail, context.resetLimiters, sendResetLink);

  router.get('/sent', (_request, response) => renderPasswordPage(response, 'sent'));

  router.use(throwNotFound);
  router.use(createErrorPageHandler(context));
  return router;
}
