import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { CLIENT_FIELDS, normalizeClient, validateClient } from '@soleira/domain';

import {
  createClient,
  findClientByTaxId,
  findPreviousClient,
  updateClient,
} from '@repositories/clients';
import { getRecord } from '@repositories/records';

import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';
import { useDraftForm } from './useDraftForm';
import { toFormValues, useFormSource } from './useFormSource';

export function useClientFormSource(clientId) {
  return useFormSource(`client:${clientId ?? 'new'}`, async (store) => ({
    clientId,
    values: toFormValues(clientId ? await getRecord(store, 'client', clientId) : {}, CLIENT_FIELDS),
    previousClient: clientId ? null : await findPreviousClient(store),
  }));
}

/** An unchanged CPF is not checked: two reps can register one person, and both stay editable. */
function useDuplicateClient(source, { formik, isSaving }) {
  const { taxId } = formik.values;
  const { data: client } = useLocalQuery(
    ['clientByTaxId', taxId],
    (store) => findClientByTaxId(store, taxId),
    { enabled: taxId !== source.values.taxId && isValidCpf(taxId) && !isSaving },
  );
  return client && client.id !== source.clientId ? client : null;
}

export function useClientForm(source, { onSaved }) {
  const { clientId } = source;
  const today = useToday();
  const form = useDraftForm({
    source,
    validate: (values) => validateClient(normalizeClient(values), { today, isValidCpf }),
    saveRecord: (store, edit) =>
      clientId ? updateClient(store, { clientId, ...edit }) : createClient(store, edit.values),
    onSaved,
  });
  const duplicateClient = useDuplicateClient(source, form);
  const errors = duplicateClient ? { ...form.errors, taxId: 'duplicate_tax_id' } : form.errors;
  return { ...form, errors, duplicateClient };
}
