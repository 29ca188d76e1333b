export const LANGUAGES = ['pt-BR', 'en'];
export const ROLES = ['rep', 'supervisor', 'admin'];
export const SEXES = ['female', 'male', 'other'];
export const RELATIONSHIPS = ['spouse', 'child', 'parent', 'other'];
export const COVERAGES = ['outpatient', 'hospital', 'full', 'dental'];
export const ACCOMMODATIONS = ['ward', 'private'];
export const CONTACT_TYPES = ['visit', 'call', 'message'];
export const CONTACT_OUTCOMES = ['not_home', 'interested', 'call_back', 'not_interested'];
export const HISTORY_ENTRY_TYPES = [...CONTACT_TYPES, 'status_change', 'note'];

export const REVIEW_FLAGS = [
  'price_mismatch',
  'catalog_outdated',
  'duplicate_tax_id',
  'client_reassigned',
];

export const STATE_CODES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(' ');

export const ADULT_AGE = 18;

/** The `maxAge` of a price band that has no upper bound. */
export const OPEN_ENDED_MAX_AGE = 999;

export const DEFAULT_PAYMENT_DAY = 10;

export const LIMITS = {
  age: 120,
  dependentCount: 10,
  comparedPlanCount: 3,
  paymentDay: 28,
  nameLength: 200,
  noteLength: 5000,
  termsLength: 20000,
  minPhoneDigits: 10,
  maxPhoneDigits: 15,
  signatureBytes: 200 * 1024,
  batchOperationCount: 50,
};
