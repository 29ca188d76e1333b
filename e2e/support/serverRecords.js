// Arranges records on the seeded server. Each function takes the `server` fixture.
import { addCalendarDays, getBirthday, toCalendarDate } from '@soleira/domain';

import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { seedSale } from '../../dev/server/seed/seedSale.mjs';
import { buildDependent, buildTaxId } from '../../domain/test/builders.js';
import { getCurrentCatalog } from '../../server/src/repositories/catalogVersions.js';
import { findUserByEmail } from '../../server/src/repositories/users.js';
import { publishCatalog } from '../../server/src/services/catalog/publish.js';
import { updateClient } from '../../server/src/services/clients.js';
import { decideSale } from '../../server/src/services/sales.js';
import { insertClient, insertRecord, updateRecord } from '../../server/test/support/operations.js';

export const LONG_NAME = 'Maximiliana Aparecida de Albuquerque Vasconcelos Cavalcanti';

const DEPENDENT_AGE_BY_NAME = {
  Hermenegildo: 81,
  Conceição: 76,
  Guilherme: 18,
  Ana: 16,
  Bento: 14,
  Clara: 12,
  Davi: 9,
  Valentina: 6,
  Lia: 3,
  Theo: 0,
};

export function findUser({ context }, accountName) {
  return findUserByEmail(context.database, DEV_ACCOUNTS[accountName].email);
}

/** Inserts LONG_NAME with 10 dependents. The one aged 18 enters another band in 40 days. */
export function insertLargeFamily(server) {
  const user = findUser(server, 'rep');
  const client = insertClient(server.context, user, { name: LONG_NAME });
  const nextBirthday = addCalendarDays(toCalendarDate(new Date()), 40);
  const dependents = Object.entries(DEPENDENT_AGE_BY_NAME).map(([name, age], index) =>
    buildDependent({
      clientId: client.id,
      name: `${name} Cavalcanti`,
      birthDate: getBirthday(nextBirthday, -age - 1),
      relationship: age > 60 ? 'parent' : 'child',
      taxId: buildTaxId(index),
    }),
  );
  for (const dependent of dependents) insertRecord(server.context, user, 'dependent', dependent);
  return { client, dependents };
}

export function insertLargeProposal(server) {
  const { context } = server;
  seedSale(
    { ...context, clock: { ...context.clock, advance() {} } },
    {
      user: findUser(server, 'rep'),
      catalog: getCurrentCatalog(context.database),
      family: { ...insertLargeFamily(server), region: 'campinas' },
      status: 'proposal',
    },
  );
}

function findClient({ context }, name) {
  return context.database.prepare('SELECT * FROM clients WHERE name = ?').get(name);
}

export function editClient(server, name, changes) {
  const { id: clientId, version: baseVersion } = findClient(server, name);
  updateClient(server.context, findUser(server, 'admin'), { clientId, baseVersion, changes });
}

export function cancelSale(server, clientName) {
  const sale = server.context.database
    .prepare('SELECT id, version FROM sales WHERE clientId = ?')
    .get(findClient(server, clientName).id);
  const changes = { status: 'cancelled', snapshot: null };
  updateRecord(server.context, findUser(server, 'supervisor'), 'sale', sale, changes);
}

export function approveAllSales(server) {
  const { context } = server;
  const sales = context.database.prepare("SELECT id FROM sales WHERE status = 'submitted'").all();
  for (const { id: saleId } of sales) {
    decideSale(context, findUser(server, 'admin'), { saleId, decision: 'approve' });
  }
}

/** Publishes the current catalogue with the fields that `getChanges(catalog)` returns. */
export function republishCatalog({ context }, getChanges) {
  const catalog = getCurrentCatalog(context.database);
  publishCatalog(context, null, { ...catalog, ...getChanges(catalog) });
}

export function publishScaledPrices(server, factor) {
  const scaleBand = (band) => ({ ...band, monthlyCents: Math.round(band.monthlyCents * factor) });
  republishCatalog(server, ({ priceBands }) => ({ priceBands: priceBands.map(scaleBand) }));
}
