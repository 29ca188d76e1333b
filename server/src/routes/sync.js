import { Router } from 'express';
import { createGroupCommit } from '../database/groupCommit.js';
import { ApiError } from '../errors.js';
import { ensureEpoch } from '../services/sync/epoch.js';
import { getChangesJson } from '../services/sync/pull.js';
import { pushOperations } from '../services/sync/push.js';

export function createSyncRouter(context) {
  const router = Router();
  const epoch = ensureEpoch(context.database);
  const runInGroupCommit = createGroupCommit(context.database);

  function checkEpoch(request, response, next) {
    response.set('Server-Epoch', epoch);
    const phoneEpoch = request.get('Server-Epoch');
    if (phoneEpoch && phoneEpoch !== epoch) {
      throw new ApiError('server_restored', 'Server-Epoch differs: the database was restored');
    }
    next();
  }

  router.post('/sync', checkEpoch, async ({ user, body }, response) => {
    const results = await runInGroupCommit(() => pushOperations(context, user, body.ops));
    response.json({ results });
  });

  router.get('/changes', checkEpoch, ({ user, query }, response) => {
    response.type('json').send(getChangesJson(context, user, query.since));
  });

  return router;
}
