import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { DEPENDENT_FIELDS, normalizeDependent, validateDependent } from '@soleira/domain';

import {
  createDependent,
  deleteDependent,
  getFamily,
  updateDependent,
} from '@repositories/dependents';
import { getRecord } from '@repositories/records';

import { useAction } from '../useAction';
import { useToday } from '../useToday';
import { useDraftForm } from './useDraftForm';
import { toFormValues, useFormSource } from './useFormSource';

export function useDependentFormSource({ clientId, dependentId }) {
  return useFormSource(`dependent:${clientId}:${dependentId ?? 'new'}`, async (store) => {
    const { client, beneficiaries } = await getFamily(store, clientId);
    const dependent = dependentId ? await getRecord(store, 'dependent', dependentId) : {};
    const values = toFormValues(dependent, DEPENDENT_FIELDS);
    const relativeTaxIds = beneficiaries
      .filter(({ id, taxId }) => id !== dependentId && taxId !== null)
      .map(({ taxId }) => taxId);
    return { clientId, dependentId, clientName: client.name, relativeTaxIds, values };
  });
}

export function useDependentForm(source, { onSaved, onRemoved }) {
  const { clientId, dependentId, relativeTaxIds } = source;
  const today = useToday();

  function validateForm(formValues) {
    const values = normalizeDependent(formValues);
    const errors = validateDependent(values, { today, isValidCpf });
    return relativeTaxIds.includes(values.taxId) ? { ...errors, taxId: 'relative_tax_id' } : errors;
  }

  const form = useDraftForm({
    source,
    validate: validateForm,
    saveRecord: (store, edit) =>
      dependentId
        ? updateDependent(store, { dependentId, ...edit })
        : createDependent(store, { clientId, values: edit.values }),
    onSaved,
  });
  const removal = useAction(() =>
    form.completeForm((store) => deleteDependent(store, dependentId)),
  );
  return { ...form, removeDependent: () => removal.runAction(null, { onSuccess: onRemoved }) };
}
