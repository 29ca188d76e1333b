import {
  buildSnapshot,
  DEFAULT_PAYMENT_DAY,
  getFirstDayOfNextMonth,
  getOutdatedReason,
  isSaleEditable,
  pickChangedFields,
  quotePlan,
  summarizeSnapshot,
  validateSale,
} from '@soleira/domain';

import { AppError } from '@services/errors';

import { getCatalog } from './catalog';
import { getFamily } from './dependents';
import { recordStatusChange } from './historyEntries';
import { assertValid, createRecord, updateRecord } from './localWrites';
import { getRecord, selectRecords } from './records';
import { saveSimulation } from './simulations';
import { getToday } from './time';
import { runTransaction } from './transaction';

function getPricedQuote(selection) {
  const quote = quotePlan(selection);
  if (!quote || quote.monthlyTotalCents === null) {
    const message = `planId ${selection.planId} has no price in region ${selection.region}`;
    throw new AppError('plan_unavailable', message, { missingAges: quote?.missingAges ?? [] });
  }
  return quote;
}

function updateEditableSale(store, saleId, values) {
  return runTransaction(store, async (store) => {
    const sale = await getRecord(store, 'sale', saleId);
    if (!isSaleEditable(sale.status)) {
      throw new AppError('sale_read_only', `sale ${saleId} has status ${sale.status}`);
    }
    assertValid(validateSale({ ...sale, ...values }));
    const updatedSale = await updateRecord(store, 'sale', saleId, pickChangedFields(sale, values));
    if (updatedSale.status !== sale.status) await recordStatusChange(store, updatedSale);
    return updatedSale;
  });
}

/** Creates a draft for one plan of a simulation that is not outdated. */
export function createDraftSale(store, input) {
  const { simulationId, planId, previousSaleId = null, paymentDay = DEFAULT_PAYMENT_DAY } = input;
  return runTransaction(store, async (store) => {
    const simulation = await getRecord(store, 'simulation', simulationId);
    const { clientId, region, beneficiaryIds } = simulation;
    const catalog = await getCatalog(store);
    const family = await getFamily(store, clientId);
    const beneficiaries = family.beneficiaries.filter(({ id }) => beneficiaryIds.includes(id));
    const outdatedReason = getOutdatedReason(simulation, { catalog, beneficiaries });
    if (outdatedReason) {
      throw new AppError('simulation_outdated', `simulation ${simulationId}: ${outdatedReason}`);
    }
    const quote = getPricedQuote({ catalog, planId, region, beneficiaries });
    const sale = await createRecord(store, 'sale', {
      clientId,
      simulationId,
      previousSaleId,
      planId,
      planName: quote.plan.name,
      region,
      beneficiaryIds,
      monthlyTotalCents: quote.monthlyTotalCents,
      startDate: getFirstDayOfNextMonth(getToday(store)),
      paymentDay,
      status: 'draft',
      snapshot: null,
    });
    await recordStatusChange(store, sale);
    return sale;
  });
}

/** Returns the newest sale that was started from `sale` and is not cancelled, or null. */
export async function findReplacementSale(store, { id, clientId }) {
  const [replacement = null] = await selectRecords(
    store,
    'sale',
    "WHERE clientId = ? AND previousSaleId = ? AND status <> 'cancelled' ORDER BY createdAt DESC",
    [clientId, id],
  );
  return replacement;
}

/** Returns the sale that replaces a rejected one. If there is none, drafts it at today's prices. */
export function findOrCreateReplacementSale(store, rejectedSaleId) {
  return runTransaction(store, async (store) => {
    const sale = await getRecord(store, 'sale', rejectedSaleId);
    if (sale.status !== 'rejected') {
      throw new AppError('invalid_transition', `status must be rejected, received ${sale.status}`);
    }
    const replacement = await findReplacementSale(store, sale);
    if (replacement) return replacement;

    const { clientId, region, planId, beneficiaryIds, paymentDay } = sale;
    const selection = { region, planIds: [planId], beneficiaryIds };
    const { id: simulationId } = await saveSimulation(store, { clientId, selection });
    return createDraftSale(store, { simulationId, planId, paymentDay, previousSaleId: sale.id });
  });
}

export function assertStartDateNotPast(store, startDate) {
  const today = getToday(store);
  if (startDate < today) {
    throw new AppError(
      'start_date_past',
      `startDate must be ${today} or later, received ${startDate}`,
    );
  }
}

/** @param {{ startDate?: string, paymentDay?: number }} input.schedule */
export async function updateSaleSchedule(store, { saleId, schedule }) {
  if (schedule.startDate) assertStartDateNotPast(store, schedule.startDate);
  return updateEditableSale(store, saleId, schedule);
}

/** Returns the snapshot that `sale` would get from today's people and prices. */
export async function buildCurrentSnapshot(store, { sale, language }) {
  const [catalog, family] = await Promise.all([getCatalog(store), getFamily(store, sale.clientId)]);
  const beneficiaries = family.beneficiaries.filter(({ id }) => sale.beneficiaryIds.includes(id));
  getPricedQuote({ catalog, planId: sale.planId, region: sale.region, beneficiaries });
  const { client } = family;
  return buildSnapshot({
    sale,
    client,
    beneficiaries,
    catalog,
    pricingDate: getToday(store),
    language,
  });
}

/** Freezes `snapshot`, whose PDF the caller has generated, and makes the sale a proposal. */
export function saveProposal(store, { saleId, snapshot }) {
  return updateEditableSale(store, saleId, {
    ...summarizeSnapshot(snapshot),
    status: 'proposal',
    snapshot: JSON.stringify(snapshot),
  });
}

export function cancelSale(store, saleId) {
  return updateEditableSale(store, saleId, { status: 'cancelled', snapshot: null });
}
