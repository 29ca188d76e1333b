import { runInTransaction } from '../../../server/src/database/statements.js';
import { publishCatalog } from '../../../server/src/services/catalog/publish.js';
import { hashPassword } from '../../../server/src/services/passwords.js';
import { createUser } from '../../../server/src/services/users.js';
import { insertRecord } from '../../../server/test/support/operations.js';
import { DEV_ACCOUNTS, DEV_PASSWORD } from '../accounts.mjs';
import { buildSeedCatalog } from './catalog.mjs';
import { buildSeedFamily } from './families.mjs';
import { insertHistoryEntry, seedSale } from './seedSale.mjs';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** Visits that led to no sale. `followUpHours` counts from the time of seeding. */
const OPEN_VISITS = {
  overdue: { outcome: 'call_back', text: 'Vai conversar com a família.', followUpHours: -26 },
  dueSoon: { outcome: 'interested', text: 'Quer apartamento.', followUpHours: 2 },
  upcoming: { outcome: 'not_home', text: 'Volta de viagem em três dias.', followUpHours: 75 },
  declined: { outcome: 'not_interested', text: 'Já tem plano pela empresa.' },
};

/** Each account's visits, newest first: a sale status or a key of OPEN_VISITS. */
const WORK_BY_ACCOUNT = {
  rep: {
    idleDays: 0,
    visits: `submitted approved dueSoon proposal approved overdue rejected draft approved upcoming
      submitted approved declined proposal approved cancelled approved overdue approved approved
      approved approved`,
  },
  teammate: {
    idleDays: 0,
    visits:
      'submitted approved proposal dueSoon approved rejected approved proposal approved approved',
  },
  secondTeammate: { idleDays: 4, visits: 'submitted approved declined proposal approved approved' },
  otherRep: { idleDays: 1, visits: 'submitted approved approved draft approved' },
};

/** Counts `daysAgo` back from the last 17:00 in São Paulo, in working days of eight hours. */
function calculateVisitTimeMs(nowMs, daysAgo) {
  const closingOffsetMs = 20 * HOUR_MS;
  const lastClosingDay = Math.floor((nowMs - HOUR_MS - closingOffsetMs) / DAY_MS);
  const closingTimeMs = (lastClosingDay - Math.floor(daysAgo)) * DAY_MS + closingOffsetMs;
  return closingTimeMs - (daysAgo % 1) * 8 * HOUR_MS;
}

function createSeedClock(timeMs) {
  return {
    getNow: () => new Date(timeMs),
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}

function seedVisit(context, { user, family, visit, nowMs }) {
  const { client, dependents } = family;
  const createdAt = context.clock.getNow().toISOString();
  insertRecord(context, user, 'client', { ...client, createdAt });
  for (const dependent of dependents) insertRecord(context, user, 'dependent', dependent);

  const { followUpHours, ...contact } = OPEN_VISITS[visit] ?? { outcome: 'interested' };
  const followUpMs = (Math.round(nowMs / HOUR_MS) + followUpHours) * HOUR_MS;
  const followUpAt = followUpHours ? new Date(followUpMs).toISOString() : null;
  insertHistoryEntry(context, user, { ...contact, clientId: client.id, type: 'visit', followUpAt });
  context.clock.advance(HOUR_MS / 6);
}

/** Fills an empty database with accounts, a catalogue and about a month of recent work. */
export async function seedDatabase(context) {
  const passwordHash = await hashPassword(DEV_PASSWORD);
  const nowMs = context.clock.getNow().getTime();
  const getContextAt = (daysAgo) => ({
    ...context,
    clock: createSeedClock(calculateVisitTimeMs(nowMs, daysAgo)),
  });

  runInTransaction(context.database, () => {
    const createAccount = ([key, account]) => [
      key,
      createUser(getContextAt(40), null, { ...account, passwordHash }),
    ];
    const users = Object.fromEntries(Object.entries(DEV_ACCOUNTS).map(createAccount));
    const catalog = publishCatalog(getContextAt(39), users.admin, buildSeedCatalog());

    const visits = Object.entries(WORK_BY_ACCOUNT).flatMap(([key, work]) =>
      work.visits.split(/\s+/).map((visit, index, { length }) => ({
        user: users[key],
        visit,
        daysAgo: work.idleDays + 34 * (index / length) ** 2,
      })),
    );
    const oldestFirst = visits
      .map((visit, index) => ({ ...visit, family: buildSeedFamily(index) }))
      .sort((first, second) => second.daysAgo - first.daysAgo);

    for (const { user, visit, daysAgo, family } of oldestFirst) {
      const visitContext = getContextAt(daysAgo);
      seedVisit(visitContext, { user, family, visit, nowMs });
      if (OPEN_VISITS[visit]) continue;
      const reviewer = user.teamId === users.supervisor.teamId ? users.supervisor : users.admin;
      seedSale(visitContext, { user, reviewer, catalog, family, status: visit });
    }
  });
}
