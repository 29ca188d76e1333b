import { checkEmail, collectErrors } from '@soleira/domain';
import { Router } from 'express';
import { ApiError } from '../../errors.js';
import { deleteCookie, readCookie, writeCookie } from '../../pages/cookies.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readText } from '../../pages/input.js';
import { parsePublicForm } from '../../pages/middleware.js';
import { renderCardPage } from '../../pages/render.js';
import { buildUrl } from '../../pages/urls.js';
import { authenticateToken, signIn, signOut } from '../../services/sessions.js';
import { assertValid } from '../../services/validation.js';

const SIGN_IN_PATH = '/admin/sign-in';
const SIGN_IN_ERROR_CODES = ['invalid_credentials', 'admin_required', 'rate_limited'];

function findAdmin(context, request) {
  const token = readCookie(request, 'session');
  const user = token && authenticateToken(context, token);
  return user?.role === 'admin' ? user : null;
}

/** Accepts only a back-office path, so that a link cannot send the admin to another site. */
function readReturnUrl(request) {
  const url = readText(request.query, 'returnTo');
  return url.startsWith('/admin/') ? url : '/admin';
}

function renderSignIn(response, { email = '', errors = {} } = {}) {
  const title = response.locals.t('account.signIn.title');
  renderCardPage(response, 'signIn', { title, email, errors });
}

function handleSignInError(error, request, response, _next) {
  const errors = SIGN_IN_ERROR_CODES.includes(error.code)
    ? { form: response.locals.t(`account.errors.${error.code}`) }
    : translateFieldErrors(response, error);
  renderSignIn(response.status(error.status), { email: readText(request.body, 'email'), errors });
}

/** Sets `request.user` from the session cookie, or redirects to the sign-in page. */
export function requireAdmin(context) {
  return (request, response, next) => {
    const user = findAdmin(context, request);
    if (user) {
      request.user = user;
      response.locals.currentUser = user;
      return next();
    }
    if (request.method === 'POST') {
      setFlash(response, response.locals.t('account.sessionEnded'), 'warning');
      return response.redirect(303, SIGN_IN_PATH);
    }
    const returnTo = request.path === '/' ? '' : request.originalUrl;
    response.redirect(303, buildUrl(SIGN_IN_PATH, { returnTo }));
  };
}

export function createSessionRouter(context) {
  const router = Router();

  async function startSession(request, response) {
    const email = readText(request.body, 'email').trim();
    const password = readText(request.body, 'password');
    assertValid(collectErrors({ email: checkEmail(email), password: !password && 'required' }));
    const { token, user } = await signIn(context, { email, password });
    if (user.role !== 'admin') {
      signOut(context, token);
      throw new ApiError('admin_required', `role must be admin, received ${user.role}`);
    }
    writeCookie(response, 'session', token);
    response.redirect(303, readReturnUrl(request));
  }

  router.get('/sign-in', (request, response) => {
    if (findAdmin(context, request)) return response.redirect(303, readReturnUrl(request));
    renderSignIn(response);
  });

  router.post('/sign-in', parsePublicForm, context.signInLimiters, startSession, handleSignInError);

  router.post('/sign-out', parsePublicForm, (request, response) => {
    signOut(context, readCookie(request, 'session') ?? '');
    deleteCookie(response, 'session');
    setFlash(response, response.locals.t('account.signedOut'), 'info');
    response.redirect(303, SIGN_IN_PATH);
  });

  return router;
}
