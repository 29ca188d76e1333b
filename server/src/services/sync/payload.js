import { checkUuid, collectErrors, isBlank, isObject } from '@soleira/domain';
import { ApiError } from '../../errors.js';
import { assertValid } from '../validation.js';

const UUID_FIELDS = ['clientId', 'saleId', 'simulationId', 'previousSaleId', 'beneficiaryIds'];

/** Ids are compared as text, so another spelling of a UUID would name a second record. */
function checkLowerCase(ids) {
  if (!ids) return null;
  const hasUpperCase = [ids].flat().some((id) => typeof id === 'string' && id !== id.toLowerCase());
  return hasUpperCase ? 'must be a lower-case UUID' : null;
}

/** Returns the operation's payload as an object in which blank text is null. */
export function readPayload({ op, entityId, payload }) {
  assertValid(collectErrors({ entityId: checkUuid(entityId) ?? checkLowerCase(entityId) }));
  if (op === 'delete') return {};
  if (!isObject(payload)) throw new ApiError('invalid_payload', 'payload must be an object');

  const caseErrors = UUID_FIELDS.map((field) => [field, checkLowerCase(payload[field])]);
  assertValid(collectErrors(Object.fromEntries(caseErrors)));
  return Object.fromEntries(
    Object.entries(payload).map(([field, value]) => [field, isBlank(value) ? null : value]),
  );
}
