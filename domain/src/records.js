import { extractDigits, normalizePhone } from './format.js';

/** The fields of a client that a user edits. */
export const CLIENT_FIELDS = [
  'name',
  'taxId',
  'birthDate',
  'sex',
  'phone',
  'email',
  'street',
  'number',
  'complement',
  'district',
  'city',
  'state',
  'postalCode',
  'lat',
  'lng',
  'notes',
];

/** The fields of a dependent that a user edits. */
export const DEPENDENT_FIELDS = ['name', 'birthDate', 'relationship', 'taxId'];

const TEXT_NORMALIZERS = {
  taxId: extractDigits,
  postalCode: extractDigits,
  phone: normalizePhone,
  notes: (text) => text.trim(),
};

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function normalizeValue(field, value) {
  if (typeof value !== 'string') return value ?? null;
  const normalizeInput = TEXT_NORMALIZERS[field] ?? collapseWhitespace;
  return normalizeInput(value) || null;
}

function normalizeFields(values, fields) {
  return Object.fromEntries(fields.map((field) => [field, normalizeValue(field, values[field])]));
}

/** Converts form input to stored values: digits without masks, trimmed text, null for blank. */
export function normalizeClient(values) {
  return normalizeFields(values, CLIENT_FIELDS);
}

/** Converts form input to stored values, as `normalizeClient` does. */
export function normalizeDependent(values) {
  return normalizeFields(values, DEPENDENT_FIELDS);
}

/** Copies `fields` from `record`. An absent field becomes null. */
export function pickFields(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
}

/** Returns the entries of `values` that differ from `initialValues`. */
export function pickChangedFields(initialValues, values) {
  const hasChanged = ([field, value]) =>
    JSON.stringify(value ?? null) !== JSON.stringify(initialValues[field] ?? null);
  return Object.fromEntries(Object.entries(values).filter(hasChanged));
}
