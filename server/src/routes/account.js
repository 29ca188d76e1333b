import { Router } from 'express';
import { ApiError } from '../errors.js';
import { listTeamMembers } from '../repositories/users.js';
import { signIn, signOut } from '../services/sessions.js';

export function createAccountRouter(context) {
  const router = Router();

  router.post('/auth/login', async (request, response) => {
    response.json(await signIn(context, request.body));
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
