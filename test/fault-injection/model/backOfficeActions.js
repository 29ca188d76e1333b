// What an admin does, through the services that the back office's pages call.
import { buildCatalog, buildPriceBands } from '../../../domain/test/builders';
import { loadServerModule } from '../../support/serverModules';
import { chooseRecord, createUniqueText, getUniqueNumber } from './ledger';

const { publishCatalog } = loadServerModule('server/src/services/catalog/publish.js');
const { updateClient } = loadServerModule('server/src/services/clients.js');
const { decideSale } = loadServerModule('server/src/services/sales.js');

function changeClient({ server, ledger, choice }, buildChanges) {
  const clients = server.selectAll('SELECT * FROM clients WHERE NOT deleted');
  const client = chooseRecord(ledger, clients, choice);
  if (!client) return;
  const update = {
    clientId: client.id,
    baseVersion: client.version,
    changes: buildChanges(client),
  };
  updateClient(server.context, server.users.admin, update);
}

export function editClientInBackOffice(step) {
  changeClient(step, ({ notes }) => ({
    notes: createUniqueText(step.ledger, { name: 'admin', seenValues: new Set([notes]) }),
  }));
}

/** The step's phone is the new owner's. */
export function reassignClientInBackOffice(step) {
  changeClient(step, () => ({ ownerId: step.phone.userId }));
}

export function decideSaleInBackOffice({ server, ledger, choice }) {
  const sales = server.selectAll("SELECT id FROM sales WHERE status = 'submitted'");
  const sale = chooseRecord(ledger, sales, choice);
  if (!sale) return;
  decideSale(server.context, server.users.admin, { saleId: sale.id, decision: 'approve' });
}

/** Moves the user of the step's phone to the other team. */
export function changeTeam({ server, phone }) {
  server.runStatement(
    'UPDATE users SET teamId = (SELECT id FROM teams WHERE id <> users.teamId) WHERE id = ?',
    phone.userId,
  );
}

export function changePrices({ server, ledger }) {
  const increaseCents = getUniqueNumber(ledger);
  const priceBands = buildPriceBands().map((band) => ({
    ...band,
    monthlyCents: band.monthlyCents + increaseCents,
  }));
  server.context.clock.advance(60_000);
  publishCatalog(server.context, server.users.admin, buildCatalog({ priceBands }));
}
