import { getDatabaseName, openUserStore } from '@services/userStore';

import { createHeadlessServices } from '../../fakes/createHeadlessServices';
import { createFaultySqlite } from '../../support/faultySqlite';
import { createManualClock } from '../../support/manualClock';
import { loadServerModule } from '../../support/serverModules';
import { DATABASE_KEY } from '../../support/testPhone';
import { createFaultyAdapter } from './network';

const { createSession } = loadServerModule('server/src/services/sessions.js');

/** `otherRep` starts in another team than the rest. */
export const PHONE_NAMES = ['rep', 'supervisor', 'teammate', 'otherRep'];

/** Changes with every restore, write to a record, team change and publication. */
const SERVER_STATE_SQL = `SELECT json_array(
  (SELECT value FROM settings WHERE key = 'epoch'), (SELECT max(sequence) FROM change_feed),
  (SELECT group_concat(teamId) FROM users), (SELECT count(*) FROM catalog_versions)) AS state`;

/** Compiling the same SQL again is otherwise the largest cost of a schedule. */
function cacheStatements(database) {
  const statements = new Map();
  const prepareStatement = database.prepare.bind(database);
  database.prepare = (sql) => {
    if (!statements.has(sql)) statements.set(sql, prepareStatement(sql));
    return statements.get(sql);
  };
}

/** The app's real store and sync engine. Its clock moves, and it syncs, only when a step says so. */
export async function openPhone(world, name) {
  const { server } = world;
  const user = server.users[name];
  const getServerState = () => server.selectOne(SERVER_STATE_SQL).state;
  let token;
  let syncedServerState;

  const phone = {
    name,
    userId: user.id,
    faults: [],
    seenValues: new Set(),
    /** The sale on the signature pad, as it was when the pad opened. */
    saleOnPad: null,
    selectAll: (sql, ...parameters) =>
      services.sqlite.getRawDatabase(getDatabaseName(user.id)).prepare(sql).all(parameters),
    listOperations: () =>
      phone
        .selectAll('SELECT * FROM outbox ORDER BY sequence')
        .map((row) => ({ ...row, payload: JSON.parse(row.payload) })),
    markSynced() {
      syncedServerState = getServerState();
    },
    isUpToDate: () => syncedServerState === getServerState() && phone.listOperations().length === 0,
    async restart() {
      phone.store = await openUserStore(services, {
        user,
        token,
        databaseKey: DATABASE_KEY,
        onAuthenticated: () => {},
        onUnauthorized: () => {},
        onUserChanged: () => {},
      });
      cacheStatements(services.sqlite.getRawDatabase(getDatabaseName(user.id)));
    },
    signIn() {
      token = createSession(server.context, user).token;
      return phone.restart();
    },
  };

  const services = createHeadlessServices({
    config: { apiUrl: server.url },
    clock: createManualClock(server.context.clock.getNow()),
    httpAdapter: createFaultyAdapter(world, phone),
    sqlite: createFaultySqlite(),
  });
  await phone.signIn();
  return phone;
}
