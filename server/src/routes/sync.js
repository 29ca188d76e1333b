import { Router } from 'express';
import { ApiError } from '../errors.js';
import { findCatalogJson, getCurrentCatalogVersion } from '../repositories/catalogVersions.js';
import { ensureEpoch } from '../services/sync/epoch.js';
import { getChangesJson } from '../services/sync/pull.js';
import { pushOperations } from '../services/sync/push.js';

export function createSyncRouter(context) {
  const router = Router();
  const epoch = ensureEpoch(context.database);

  function checkEpoch(request, response, next) {
    response.set('Server-Epoch', epoch);
    const phoneEpoch = request.get('Server-Epoch');
    if (phoneEpoch && phoneEpoch !== epoch) {
      throw new ApiError('server_restored', 'Server-Epoch differs: the database was restored');
    }
    next();
  }

  router.post('/sync', checkEpoch, ({ user, body }, response) => {
    response.json({ results: pushOperations(context, user, body.ops) });
  });

  router.get('/changes', checkEpoch, ({ user, query }, response) => {
    response.type('json').send(getChangesJson(context, user, query.since));
  });

  router.get('/catalog', ({ query }, response) => {
    const catalogVersion = getCurrentCatalogVersion(context.database);
    if (Number(query.since) === catalogVersion) response.sendStatus(204);
    else response.type('json').send(findCatalogJson(context.database, catalogVersion));
  });

  return router;
}
