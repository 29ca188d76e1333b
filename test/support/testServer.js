import { once } from 'node:events';
import http from 'node:http';

import { registerCleanup } from './cleanup';
import { createBackup, openDatabaseImage } from './serverBackups';
import { loadServerModule } from './serverModules';

const { FAULT_MODES } = loadServerModule('dev/server/faultModes.mjs');
const { createApp } = loadServerModule('server/src/app.js');
const { findRecord } = loadServerModule('server/src/repositories/records.js');
const { publishCatalog } = loadServerModule('server/src/services/catalog/publish.js');
const { updateClient } = loadServerModule('server/src/services/clients.js');
const { decideSale } = loadServerModule('server/src/services/sales.js');
const { createSession } = loadServerModule('server/src/services/sessions.js');
const contextSupport = loadServerModule('server/test/support/createTestContext.js');
const operationSupport = loadServerModule('server/test/support/operations.js');

export const { PASSWORD } = contextSupport;

/** What another phone or the back office does, applied directly to the server's database. */
function createServerActions(context, { rep, admin }) {
  return {
    findRecord: (entity, id) => findRecord(context.database, entity, id),
    createToken: (user) => createSession(context, user).token,
    insertRecord: (entity, record, user = rep) =>
      operationSupport.insertRecord(context, user, entity, record),
    insertClient: (overrides, user = rep) =>
      operationSupport.insertClient(context, user, overrides),
    insertSubmittedSale: (options, user = rep) =>
      operationSupport.insertSubmittedSale(context, user, options),
    publishCatalog: (catalog) => publishCatalog(context, admin, catalog),
    decideSale: (decision) => decideSale(context, admin, decision),
    updateClient(clientId, changes) {
      const baseVersion = findRecord(context.database, 'client', clientId).version;
      return updateClient(context, admin, { clientId, baseVersion, changes });
    },
  };
}

/** Starts the real server on loopback, with the users of `seedTestData`, until the test ends. */
export async function startTestServer({ catalog } = {}) {
  const context = contextSupport.createTestContext();
  const seeded = contextSupport.seedTestData(context, { catalog });
  let app = createApp(context);
  const requestLog = [];
  let faultMiddleware = FAULT_MODES.normal;

  const server = http.createServer((request, response) => {
    requestLog.push(`${request.method} ${request.url.split('?')[0]}`);
    // Node would take this header from the system clock.
    response.setHeader('Date', context.clock.getNow().toUTCString());
    faultMiddleware(request, response, () => app(request, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    server.closeAllConnections();
  });

  return {
    ...seeded,
    ...createServerActions(context, seeded.users),
    url: `http://127.0.0.1:${server.address().port}`,
    context,
    requestLog,
    /** @param {string | Function} mode A key of FAULT_MODES, or a middleware. */
    setMode(mode) {
      faultMiddleware = FAULT_MODES[mode] ?? mode;
    },
    createBackup: () => createBackup(context.database),
    restoreBackup(backup) {
      context.database = openDatabaseImage(backup);
      app = createApp(context);
    },
  };
}
