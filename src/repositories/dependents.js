import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { LIMITS, listBeneficiaries, normalizeDependent, validateDependent } from '@soleira/domain';

import { AppError } from '@services/errors';

import { getFormChanges } from './formEdits';
import { assertValid, createRecord, deleteRecord, updateRecord } from './localWrites';
import { getRecord, selectRecords } from './records';
import { getToday } from './time';
import { runTransaction } from './transaction';

function assertValidDependent(store, values) {
  assertValid(validateDependent(values, { today: getToday(store), isValidCpf }));
}

/** Returns the client's dependents, oldest first. */
export function listDependents(store, clientId) {
  const clause = 'WHERE clientId = ? AND deleted = 0 ORDER BY birthDate, id';
  return selectRecords(store, 'dependent', clause, [clientId]);
}

/** Returns the client, the dependents, and all of them as beneficiaries with today's ages. */
export async function getFamily(store, clientId) {
  const client = await getRecord(store, 'client', clientId);
  const dependents = await listDependents(store, clientId);
  const beneficiaries = listBeneficiaries({ client, dependents, today: getToday(store) });
  return { client, dependents, beneficiaries };
}

export function createDependent(store, { clientId, values: formValues }) {
  return runTransaction(store, async (store) => {
    const values = normalizeDependent(formValues);
    assertValidDependent(store, values);
    if ((await listDependents(store, clientId)).length >= LIMITS.dependentCount) {
      throw new AppError(
        'dependent_limit',
        `client ${clientId} has ${LIMITS.dependentCount} dependents`,
      );
    }
    return createRecord(store, 'dependent', { ...values, clientId });
  });
}

export function updateDependent(store, { dependentId, initialValues, values }) {
  return runTransaction(store, async (store) => {
    const dependent = await getRecord(store, 'dependent', dependentId);
    const changes = getFormChanges(
      dependent,
      normalizeDependent(initialValues),
      normalizeDependent(values),
    );
    assertValidDependent(store, { ...dependent, ...changes });
    return updateRecord(store, 'dependent', dependentId, changes);
  });
}

export function deleteDependent(store, dependentId) {
  return deleteRecord(store, 'dependent', dependentId);
}
