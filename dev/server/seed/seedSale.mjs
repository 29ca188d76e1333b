import { randomUUID } from 'node:crypto';

import {
  buildSimulation,
  getFirstDayOfNextMonth,
  listBeneficiaries,
  summarizeSnapshot,
  toCalendarDate,
} from '@soleira/domain';

import { buildSale, buildSaleSnapshot } from '../../../domain/test/builders.js';
import { decideSale } from '../../../server/src/services/sales.js';
import {
  applyOperation,
  buildSigningOperation,
  buildUpdateOperation,
  insertRecord,
} from '../../../server/test/support/operations.js';

const MINUTE_MS = 60 * 1000;
const COMPARED_PLAN_IDS = ['plan-4', 'plan-5', 'plan-6'];
const DECISION_BY_STATUS = { approved: 'approve', rejected: 'reject' };
const REJECT_REASON = 'A data de nascimento de um beneficiário difere do documento.';

export function insertHistoryEntry(context, user, fields) {
  const at = context.clock.getNow().toISOString();
  insertRecord(context, user, 'historyEntry', { id: randomUUID(), text: '', at, ...fields });
}

function insertSimulation(context, user, { catalog, family }) {
  const now = context.clock.getNow();
  const beneficiaries = listBeneficiaries({ ...family, today: toCalendarDate(now) });
  return insertRecord(context, user, 'simulation', {
    ...buildSimulation({
      catalog,
      region: family.region,
      planIds: COMPARED_PLAN_IDS,
      beneficiaries,
    }),
    id: randomUUID(),
    clientId: family.client.id,
    createdAt: now.toISOString(),
  });
}

/** Takes a new sale to `status` through the same operations that a phone sends. */
export function seedSale(context, { user, reviewer, catalog, family, status }) {
  const { clock } = context;
  const clientId = family.client.id;
  const pricingDate = toCalendarDate(clock.getNow());
  const draft = buildSale({
    clientId,
    simulationId: insertSimulation(context, user, { catalog, family }).id,
    planId: COMPARED_PLAN_IDS[family.client.name.length % COMPARED_PLAN_IDS.length],
    region: family.region,
    startDate: getFirstDayOfNextMonth(pricingDate),
    createdAt: clock.getNow().toISOString(),
  });
  const snapshot = buildSaleSnapshot({
    ...family,
    catalog,
    sale: draft,
    pricingDate,
    language: 'pt-BR',
  });
  const recordStatus = (outcome) => {
    insertHistoryEntry(context, user, {
      clientId,
      saleId: draft.id,
      type: 'status_change',
      outcome,
    });
    clock.advance(6 * MINUTE_MS);
  };

  const sale = insertRecord(context, user, 'sale', { ...draft, ...summarizeSnapshot(snapshot) });
  recordStatus('draft');
  if (status === 'draft') return;

  const update =
    status === 'cancelled'
      ? { status }
      : { status: 'proposal', snapshot: JSON.stringify(snapshot) };
  applyOperation(context, user, buildUpdateOperation('sale', sale, update));
  recordStatus(update.status);
  if (status === update.status) return;

  const signedAt = clock.getNow().toISOString();
  recordStatus('signed');
  applyOperation(context, user, buildSigningOperation({ sale, snapshot, signedAt }));
  if (status === 'submitted') return;

  clock.advance(25 * MINUTE_MS);
  decideSale(context, reviewer, {
    saleId: sale.id,
    decision: DECISION_BY_STATUS[status],
    reason: REJECT_REASON,
  });
}
