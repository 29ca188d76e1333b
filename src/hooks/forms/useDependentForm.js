import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { DEPENDENT_FIELDS, normalizeDependent, validateDependent } from '@soleira/domain';

import { createDependent, deleteDependent, updateDependent } from '@repositories/dependents';
import { getRecord } from '@repositories/records';

import { useAction } from '../useAction';
import { useToday } from '../useToday';
import { useDraftForm } from './useDraftForm';
import { toFormValues, useFormSource } from './useFormSource';

export function useDependentFormSource({ clientId, dependentId }) {
  return useFormSource(`dependent:${clientId}:${dependentId ?? 'new'}`, async (store) => {
    const client = await getRecord(store, 'client', clientId);
    const dependent = dependentId ? await getRecord(store, 'dependent', dependentId) : {};
    const values = toFormValues(dependent, DEPENDENT_FIELDS);
    return { clientId, dependentId, clientName: client.name, values };
  });
}

export function useDependentForm(source, { onSaved, onRemoved }) {
  const { clientId, dependentId } = source;
  const today = useToday();
  const form = useDraftForm({
    source,
    validate: (values) => validateDependent(normalizeDependent(values), { today, isValidCpf }),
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
