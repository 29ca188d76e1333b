// What a user does on a phone, through the real repositories. An action with no target does nothing.
import * as clients from '@repositories/clients';
import * as dependents from '@repositories/dependents';
import { createHistoryEntry } from '@repositories/historyEntries';
import { getRecord } from '@repositories/records';
import * as sales from '@repositories/sales';
import * as signedSales from '@repositories/signedSales';
import { addCalendarDays } from '@soleira/domain';

import { buildTaxId } from '../../../domain/test/builders';
import * as localRecords from '../../support/localRecords';
import { chooseRecord, createUniqueText, getUniqueNumber, markSeen, recordChange } from './ledger';
import { forgetDiscardedChanges } from './discardedChanges';

const LIVE_CLIENT_IDS = '(SELECT id FROM clients WHERE NOT deleted)';
const CLIENTS = 'clients WHERE NOT deleted';
const DEPENDENTS = `dependents WHERE NOT deleted AND clientId IN ${LIVE_CLIENT_IDS}`;
const OPEN_SALES = `sales WHERE status IN ('draft', 'proposal') AND clientId IN ${LIVE_CLIENT_IDS}`;
const PROPOSALS = `${OPEN_SALES} AND status = 'proposal'`;

/** The refusals that a user can meet here. Each shows a message and saves nothing. */
const EXPECTED_REFUSALS = ['client_has_signed_sale', 'dependent_limit', 'sale_read_only'];

/** Returns an action that calls `changeRecord` with one of the phone's rows in `source`. */
function createAction(source, changeRecord) {
  return async (step) => {
    const { ledger, phone, choice } = step;
    const record = chooseRecord(ledger, phone.selectAll(`SELECT * FROM ${source}`), choice);
    if (record) await ignoreRefusal(changeRecord({ ...step, store: phone.store }, record));
  };
}

function ignoreRefusal(promise) {
  return promise.catch((error) => {
    if (!EXPECTED_REFUSALS.includes(error.code)) throw error;
  });
}

export async function addClient({ ledger, phone }) {
  const taxId = buildTaxId(getUniqueNumber(ledger));
  recordChange(ledger, phone, await localRecords.addClient(phone.store, { taxId }));
}

export const editClient = createAction(
  CLIENTS,
  async ({ ledger, phone, store, choice }, client) => {
    const field = choice < 40 ? 'notes' : 'complement';
    const values = { ...client, [field]: createUniqueText(ledger, phone) };
    await clients.updateClient(store, { clientId: client.id, initialValues: client, values });
    markSeen(phone, client);
    recordChange(ledger, phone, client, field, values[field]);
  },
);

export const deleteClient = createAction(CLIENTS, async ({ ledger, phone, store }, client) => {
  const operations = phone.listOperations();
  await clients.deleteClient(store, client.id);
  const { kind, state } = operations.find(({ entityId }) => entityId === client.id) ?? {};
  if (kind === 'create' && state === 'refused')
    forgetDiscardedChanges(ledger, phone, { operations, recordId: client.id });
  else recordChange(ledger, phone, client, 'deleted', 1);
});

export const reassignClient = createAction(CLIENTS, async (step, client) => {
  const { server, ledger, phone, store, choice } = step;
  const ownerId = (choice < 30 ? server.users.teammate : server.users.rep).id;
  if (phone.name !== 'supervisor' || ownerId === client.ownerId) return;
  await clients.reassignClients(store, { clientIds: [client.id], ownerId });
  markSeen(phone, client);
  recordChange(ledger, phone, client, 'ownerId', ownerId);
});

export const addDependent = createAction(CLIENTS, async ({ ledger, phone, store }, client) => {
  const name = createUniqueText(ledger, phone);
  recordChange(ledger, phone, await localRecords.addDependent(store, client, { name }));
});

export const editDependent = createAction(
  DEPENDENTS,
  async ({ ledger, phone, store }, dependent) => {
    const values = { ...dependent, name: createUniqueText(ledger, phone) };
    await dependents.updateDependent(store, {
      dependentId: dependent.id,
      initialValues: dependent,
      values,
    });
    markSeen(phone, dependent);
    recordChange(ledger, phone, dependent, 'name', values.name);
  },
);

export const deleteDependent = createAction(
  DEPENDENTS,
  async ({ ledger, phone, store }, dependent) => {
    await dependents.deleteDependent(store, dependent.id);
    recordChange(ledger, phone, dependent, 'deleted', 1);
  },
);

export const logContact = createAction(CLIENTS, async ({ ledger, phone, store }, client) => {
  const entry = await createHistoryEntry(store, { clientId: client.id, type: 'visit' });
  recordChange(ledger, phone, entry);
});

export const createProposal = createAction(CLIENTS, async ({ ledger, phone, store }, client) => {
  const sale = await localRecords.addProposal(store, client);
  recordChange(ledger, phone, { id: sale.simulationId, clientId: client.id });
  recordChange(ledger, phone, sale);
});

export const editSale = createAction(OPEN_SALES, async ({ ledger, phone, store }, sale) => {
  const startDate = addCalendarDays('2028-01-01', getUniqueNumber(ledger));
  await sales.updateSaleSchedule(store, { saleId: sale.id, schedule: { startDate } });
  recordChange(ledger, phone, sale, 'startDate', startDate);
});

export const cancelSale = createAction(OPEN_SALES, async ({ ledger, phone, store }, sale) => {
  await sales.cancelSale(store, sale.id);
  recordChange(ledger, phone, sale, 'status', 'cancelled');
});

export const openSignaturePad = createAction(PROPOSALS, async ({ phone, store }, sale) => {
  phone.saleOnPad = await getRecord(store, 'sale', sale.id);
});

async function saveSignature({ ledger, phone }, sale) {
  // The start of a PNG file in base64, followed by digits that identify this signature.
  const signature = `iVBORw0KGgo${String(getUniqueNumber(ledger)).padStart(5, '0')}`;
  await signedSales.signSale(phone.store, { sale, signature });
  ledger.contracts.push({
    phone,
    saleId: sale.id,
    signature,
    snapshot: sale.snapshot,
    proposalNumbers: new Set(),
  });
}

/** Signs the sale on the pad, which an earlier step may have opened. */
export async function signSale(step) {
  const { phone } = step;
  if (!phone.saleOnPad) await openSignaturePad(step);
  if (!phone.saleOnPad) await createProposal(step).then(() => openSignaturePad(step));
  if (phone.saleOnPad) await ignoreRefusal(saveSignature(step, phone.saleOnPad));
  phone.saleOnPad = null;
}
