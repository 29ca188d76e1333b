import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Router } from 'express';
import { findCatalogJson, getCurrentCatalogVersion } from '../repositories/catalogVersions.js';

const compressGzip = promisify(gzip);

export function createCatalogDownloadRouter({ database }) {
  const router = Router();
  let compressedCatalog = null;

  /** After a publication every phone downloads the same megabytes, so they are compressed once. */
  function getCompressedCatalog(catalogVersion) {
    if (compressedCatalog?.catalogVersion !== catalogVersion) {
      const content = compressGzip(findCatalogJson(database, catalogVersion));
      compressedCatalog = { catalogVersion, content };
    }
    return compressedCatalog.content;
  }

  router.get('/catalog', async (request, response) => {
    const catalogVersion = getCurrentCatalogVersion(database);
    if (Number(request.query.since) === catalogVersion) {
      response.sendStatus(204);
    } else if (request.acceptsEncodings('gzip')) {
      const content = await getCompressedCatalog(catalogVersion);
      response.type('json').set('Content-Encoding', 'gzip').send(content);
    } else {
      response.type('json').send(findCatalogJson(database, catalogVersion));
    }
  });

  return router;
}
