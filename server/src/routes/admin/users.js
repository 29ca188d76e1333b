import { LANGUAGES, ROLES } from '@soleira/domain';
import { Router } from 'express';
import {
  buildEditForm,
  overwritesConcurrentEdit,
  readEditForm,
  rebaseEditForm,
} from '../../pages/editForm.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readFields, readOption } from '../../pages/input.js';
import { renderPage } from '../../pages/render.js';
import { countOwnedClients } from '../../repositories/backOffice/clients.js';
import {
  deactivateAccount,
  getAccount,
  inviteAccount,
  isLastAdmin,
  reactivateAccount,
  updateAccount,
} from '../../services/backOffice/accounts.js';
import { reassignAllClients, resolveNewOwner } from '../../services/backOffice/reassignment.js';
import { formatUserReference } from '../../services/backOffice/userSearch.js';
import { getTeam } from '../../services/teams.js';
import { createUser } from '../../services/users.js';
import { renderUserList } from './userList.js';

const PROFILE_FIELDS = ['name', 'email', 'role', 'teamName'];

function redirectToAccount(response, account, text, tone) {
  setFlash(response, text, tone);
  response.redirect(303, `/admin/users/${account.id}`);
}

function renderInvitationForm(response, values, errors = {}) {
  const title = response.locals.t('users.invite');
  renderPage(response, 'users/invite', { title, roles: ROLES, values, errors });
}

function renderAccount(database, account, response, form) {
  renderPage(response, 'users/detail', {
    title: account.name,
    roles: ROLES,
    account,
    reference: formatUserReference(account),
    team: account.teamId && getTeam(database, account.teamId),
    clientCount: countOwnedClients(database, account.id),
    isLastAdmin: isLastAdmin(database, account),
    newOwner: '',
    ...buildEditForm(readFields(account, PROFILE_FIELDS)),
    ...form,
  });
}

export function createUsersRouter(context) {
  const { database } = context;
  const router = Router();

  async function sendInvitationMail({ user, body }, response, account) {
    const { t } = response.locals;
    const language = readOption(body, 'mailLanguage', LANGUAGES) || response.locals.language;
    try {
      await inviteAccount(context, user, { account, language });
      redirectToAccount(response, account, t('user.invitationSent', { email: account.email }));
    } catch (error) {
      if (error.code !== 'mail_failed') throw error;
      redirectToAccount(response, account, t('user.invitationFailed'), 'error');
    }
  }

  router.param('userId', (request, response, next, userId) => {
    request.account = getAccount(database, userId);
    response.locals.pageUrl = `/admin/users/${userId}`;
    next();
  });

  router.get('/', (request, response) => renderUserList(database, request, response));

  router.get('/invite', (_request, response) => {
    renderInvitationForm(response, { role: 'rep', mailLanguage: response.locals.language });
  });

  router.post('/invite', async (request, response) => {
    const values = readFields(request.body, [...PROFILE_FIELDS, 'mailLanguage']);
    try {
      await sendInvitationMail(request, response, createUser(context, request.user, values));
    } catch (error) {
      const errors = translateFieldErrors(response, error);
      renderInvitationForm(response.status(error.status), values, errors);
    }
  });

  router.get('/:userId', ({ account }, response) => renderAccount(database, account, response));

  router.post('/:userId', ({ account, user, body }, response) => {
    const { t } = response.locals;
    const form = readEditForm(body, PROFILE_FIELDS);
    const savedValues = readFields(account, PROFILE_FIELDS);
    if (overwritesConcurrentEdit(form, savedValues)) {
      const rebasedForm = rebaseEditForm(form, savedValues);
      return renderAccount(database, account, response.status(409), rebasedForm);
    }
    try {
      updateAccount(context, user, { ...form.values, id: account.id });
      if (account.status === 'invited' && form.values.email !== account.email) {
        return redirectToAccount(response, account, t('user.invitationRevoked'), 'warning');
      }
      redirectToAccount(response, account, t('user.saved'));
    } catch (error) {
      const errors = translateFieldErrors(response, error);
      renderAccount(database, account, response.status(error.status), { ...form, errors });
    }
  });

  router.post('/:userId/invitation', async (request, response) => {
    const { account } = request;
    if (account.status === 'invited') return sendInvitationMail(request, response, account);
    redirectToAccount(response, account, response.locals.t('user.noPendingInvitation'), 'info');
  });

  router.post('/:userId/deactivate', ({ account, user }, response) => {
    try {
      deactivateAccount(context, user, account.id);
      redirectToAccount(response, account, response.locals.t('user.deactivated'));
    } catch (error) {
      redirectToAccount(response, account, translateFieldErrors(response, error).status, 'error');
    }
  });

  router.post('/:userId/reactivate', ({ account, user }, response) => {
    reactivateAccount(context, user, account.id);
    redirectToAccount(response, account, response.locals.t('user.reactivated'));
  });

  router.post('/:userId/reassign', async ({ account, user, body }, response) => {
    const { t } = response.locals;
    const { newOwner } = readFields(body, ['newOwner']);
    try {
      const { id: newOwnerId, name } = resolveNewOwner(database, newOwner, account.id);
      const transfer = { formerOwnerId: account.id, newOwnerId };
      const count = await reassignAllClients(context, user, transfer);
      redirectToAccount(response, account, t('reassignment.done', { count, name }));
    } catch (error) {
      const errors = translateFieldErrors(response, error);
      renderAccount(database, account, response.status(error.status), { newOwner, errors });
    }
  });

  return router;
}
