import { randomUUID } from 'node:crypto';
import { buildDependent, buildSale, TODAY } from '../../../domain/test/builders.js';
import { buildCreateOperation } from './operations.js';

export function buildSimulation({ clientId, ...overrides }) {
  return {
    id: randomUUID(),
    clientId,
    region: 'campinas',
    planIds: ['vida-plena'],
    beneficiaryIds: [clientId],
    beneficiaryAges: [38],
    totals: { 'vida-plena': 22000 },
    catalogVersion: 1,
    ...overrides,
  };
}

export function buildHistoryEntry(overrides) {
  return {
    id: randomUUID(),
    saleId: null,
    type: 'visit',
    outcome: 'interested',
    text: 'Pediu uma proposta',
    followUpAt: null,
    at: `${TODAY}T14:00:00.000Z`,
    ...overrides,
  };
}

/** Returns a create operation for each entity that belongs to a client. */
export function buildChildOperations({ id: clientId }) {
  return [
    buildCreateOperation('dependent', buildDependent({ clientId })),
    buildCreateOperation('simulation', buildSimulation({ clientId })),
    buildCreateOperation('sale', buildSale({ clientId })),
    buildCreateOperation('historyEntry', buildHistoryEntry({ clientId })),
  ];
}

export function listIds(records) {
  return records.map((record) => record.id);
}

export function countRows(database, table) {
  return database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
}

export function deactivateUser(database, user) {
  database.prepare('UPDATE users SET active = 0 WHERE id = ?').run(user.id);
}
