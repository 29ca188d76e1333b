import { Router } from 'express';
import { ApiError } from '../errors.js';
import { listTeamMembers } from '../repositories/users.js';
import { requestPasswordReset } from '../services/passwordReset.js';
import { signIn, signOut } from '../services/sessions.js';
import { getAcceptedLanguage } from './requestLanguage.js';

export function createAccountRouter(context) {
  const router = Router();

  router.post('/auth/login', context.signInLimiters, async (request, response) => {
    response.json(await signIn(context, request.body));
  });

  router.post('/auth/reset', context.resetLimiters, async (request, response) => {
    // Responding first keeps the response time from revealing which accounts exist.
    response.status(202).end();
    const language = getAcceptedLanguage(request);
    await requestPasswordReset(context, { email: request.body.email, language });
  });

  router.post('/auth/logout', (request, response) => {
    signOut(context, request.token);
    response.sendStatus(204);
  });

  router.get('/me', (request, response) => {
    response.json({ user: request.user });
  });

  router.get('/team', ({ user }, response) => {
    if (user.role !== 'supervisor') {
      throw new ApiError('forbidden', `role must be supervisor, received ${user.role}`);
    }
    response.json({ members: listTeamMembers(context.database, user.teamId) });
  });

  return router;
}
