import { once } from 'node:events';
import http from 'node:http';

import { registerCleanup } from '../../support/cleanup';
import { createBackup, openDatabaseImage } from '../../support/serverBackups';
import { loadServerModule, loadServerPackage } from '../../support/serverModules';
import { installWriteLog } from './writeLog';

const express = loadServerPackage('express');
const { getStatement } = loadServerModule('server/src/database/statements.js');
const { requireBearerToken } = loadServerModule('server/src/middleware/authentication.js');
const { createErrorHandler } = loadServerModule('server/src/middleware/errorHandler.js');
const { createAccountRouter } = loadServerModule('server/src/routes/account.js');
const { createCatalogDownloadRouter } = loadServerModule('server/src/routes/catalog.js');
const { createSalesRouter } = loadServerModule('server/src/routes/sales.js');
const { createSyncRouter } = loadServerModule('server/src/routes/sync.js');
const { createFixedClock, createTestContext, seedTestData } = loadServerModule(
  'server/test/support/createTestContext.js',
);

/**
 * The server's own routes and authentication. The OpenAPI envelope check is left out, because
 * compiling it on each restart takes longer than a whole schedule.
 */
function createSyncApp(context) {
  return express().use(
    requireBearerToken(context),
    express.json({ limit: '2mb' }),
    createSyncRouter(context),
    createCatalogDownloadRouter(context),
    createAccountRouter({ ...context, signInLimiters: [], resetLimiters: [] }),
    createSalesRouter(context),
    createErrorHandler(context.logger),
  );
}

/** Listens on loopback until the test ends. `reset` returns it to its seeded state. */
export async function startModelServer() {
  const context = createTestContext();
  const { users } = seedTestData(context);
  installWriteLog(context.database);
  const initialBackup = createBackup(context.database);
  let app;
  let backups;

  const listener = http.createServer({ keepAliveTimeout: 0 }, (request, response) =>
    app(request, response),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => listener.close().closeAllConnections());

  function restartWith(image) {
    context.database.close();
    context.database = openDatabaseImage(image);
    app = createSyncApp(context);
  }

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    context,
    users,
    selectAll: (sql, ...parameters) => getStatement(context.database, sql).all(parameters),
    selectOne: (sql, ...parameters) => getStatement(context.database, sql).get(parameters),
    runStatement: (sql, ...parameters) => getStatement(context.database, sql).run(parameters),
    reset() {
      context.clock = createFixedClock();
      backups = [initialBackup];
      restartWith(initialBackup);
    },
    restart: () => restartWith(context.database.serialize()),
    backUp: () => backups.push(createBackup(context.database)),
    /** Restores one of the backups and forgets the later ones. */
    restore(choice) {
      backups = backups.slice(0, backups.length - (choice % backups.length));
      restartWith(backups.at(-1));
    },
  };
}
