import { CLIENT_FIELDS, DEPENDENT_FIELDS } from './records.js';
import { buildClientSearchText, normalizeText } from './search.js';

/** The fields of a sale that the phone sets before signing. */
export const SALE_FIELDS = [
  'simulationId',
  'previousSaleId',
  'planId',
  'planName',
  'region',
  'beneficiaryIds',
  'monthlyTotalCents',
  'startDate',
  'paymentDay',
  'status',
  'snapshot',
];

export const SIMULATION_FIELDS = [
  'region',
  'planIds',
  'beneficiaryIds',
  'beneficiaryAges',
  'totals',
  'catalogVersion',
];

export const HISTORY_ENTRY_FIELDS = ['saleId', 'type', 'outcome', 'text', 'followUpAt', 'at'];

/** Fields that SQLite stores as JSON text. */
export const JSON_FIELDS = [
  'planIds',
  'beneficiaryIds',
  'beneficiaryAges',
  'totals',
  'reviewFlags',
];

/**
 * The synced entities. `fields` are a record's properties on the wire and its columns in both
 * databases. `derivedColumns` are computed on each write, for queries, and are never sent.
 */
export const ENTITIES = {
  client: {
    table: 'clients',
    collection: 'clients',
    fields: ['id', 'ownerId', ...CLIENT_FIELDS, 'createdAt', 'updatedAt', 'deleted', 'version'],
    derivedColumns: {
      sortName: (client) => normalizeText(client.name),
      searchText: buildClientSearchText,
    },
  },
  dependent: {
    table: 'dependents',
    collection: 'dependents',
    fields: ['id', 'clientId', ...DEPENDENT_FIELDS, 'updatedAt', 'deleted', 'version'],
    derivedColumns: {},
  },
  simulation: {
    table: 'simulations',
    collection: 'simulations',
    fields: ['id', 'clientId', ...SIMULATION_FIELDS, 'createdAt', 'version'],
    derivedColumns: {},
  },
  sale: {
    table: 'sales',
    collection: 'sales',
    fields: [
      ...['id', 'clientId', 'ownerId', ...SALE_FIELDS, 'signedAt', 'repName', 'contentHash'],
      ...['proposalNo', 'reviewFlags', 'rejectReason', 'decidedAt'],
      ...['createdAt', 'updatedAt', 'version'],
    ],
    derivedColumns: { beneficiaryCount: (sale) => sale.beneficiaryIds.length },
  },
  historyEntry: {
    table: 'history_entries',
    collection: 'historyEntries',
    fields: ['id', 'clientId', ...HISTORY_ENTRY_FIELDS, 'authorId', 'authorName', 'version'],
    derivedColumns: {},
  },
};

export const ENTITY_NAMES = Object.keys(ENTITIES);

export function getClientId(entity, record) {
  return entity === 'client' ? record.id : record.clientId;
}

export function listColumns(entity) {
  const { fields, derivedColumns } = ENTITIES[entity];
  return [...fields, ...Object.keys(derivedColumns)];
}

function encodeField(field, value) {
  if (field === 'deleted') return value ? 1 : 0;
  if (value === undefined || value === null) return null;
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

function decodeField(field, value) {
  if (field === 'deleted') return value === 1;
  return JSON_FIELDS.includes(field) ? JSON.parse(value) : value;
}

/** Returns the SQLite values of `record`, in the order of `listColumns`. */
export function encodeRecord(entity, record) {
  const { fields, derivedColumns } = ENTITIES[entity];
  const values = fields.map((field) => encodeField(field, record[field]));
  return values.concat(Object.values(derivedColumns).map((deriveValue) => deriveValue(record)));
}

/** Returns the record stored in `row`, without derived or joined columns. */
export function decodeRecord(entity, row) {
  const { fields } = ENTITIES[entity];
  return Object.fromEntries(fields.map((field) => [field, decodeField(field, row[field])]));
}
