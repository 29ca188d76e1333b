import pino from 'pino';
import { buildCatalog, TODAY } from '../../../domain/test/builders.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { publishCatalog } from '../../src/services/catalog/publish.js';
import { createUser } from '../../src/services/users.js';

export const PASSWORD = 'correct horse battery';

// `hashPassword(PASSWORD, { N: 2, r: 1, p: 1 })`: the lowest scrypt cost keeps sign-in fast.
const PASSWORD_HASH =
  'scrypt$2$1$1$8e760566889af8d2208ad12f9538bd30$6aa17f1576f59e6d117bbfa56174d7d22069c68913925b345169a4bc7b8b9f13';

const USERS = {
  rep: { name: 'Renata Campos', role: 'rep', teamName: 'Campinas' },
  teammate: { name: 'Tiago Moura', role: 'rep', teamName: 'Campinas' },
  supervisor: { name: 'Sandra Vieira', role: 'supervisor', teamName: 'Campinas' },
  otherRep: { name: 'Otávio Reis', role: 'rep', teamName: 'Santos' },
  otherSupervisor: { name: 'Olga Prado', role: 'supervisor', teamName: 'Santos' },
  admin: { name: 'Alice Duarte', role: 'admin' },
};

/** A clock that stands still, at noon in São Paulo on `TODAY`, until a test advances it. */
export function createFixedClock() {
  let time = Date.parse(`${TODAY}T15:00:00.000Z`);
  return {
    getNow: () => new Date(time),
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

function createFakeMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/** Returns the dependencies of `createApp`, with an empty database. */
export function createTestContext({ databasePath = ':memory:', ...overrides } = {}) {
  return {
    database: openDatabase(databasePath),
    clock: createFixedClock(),
    mailer: createFakeMailer(),
    logger: pino({ level: 'error' }),
    config: {
      publicUrl: 'http://127.0.0.1',
      mailFrom: 'soleira@example.com',
      trustedProxies: ['loopback'],
    },
    ...overrides,
  };
}

/** Adds two teams and an admin, all with `PASSWORD`, and publishes `catalog`. */
export function seedTestData(context, { catalog = buildCatalog() } = {}) {
  const createTestUser = ([key, fields]) => {
    const email = `${key.toLowerCase()}@example.com`;
    return [key, createUser(context, null, { ...fields, email, passwordHash: PASSWORD_HASH })];
  };
  return {
    users: Object.fromEntries(Object.entries(USERS).map(createTestUser)),
    catalog: catalog && publishCatalog(context, null, catalog),
  };
}
