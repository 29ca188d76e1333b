import { useId } from 'react';

import { findFormDraft } from '@repositories/formDrafts';

import { useLocalQuery } from '../useLocalQuery';

/** Inputs hold '' where a record holds null. */
export function toFormValues(record, fields = Object.keys(record)) {
  return Object.fromEntries(fields.map((field) => [field, record[field] ?? '']));
}

/**
 * Loads what `useDraftForm` starts from: the result of `load(store)`, which includes `values` and
 * `clientId`, and the draft stored under `draftKey`. It loads once for each opening of the form, so
 * no later commit can reset or unmount what is typed.
 */
export function useFormSource(draftKey, load) {
  const formId = useId();
  return useLocalQuery(
    ['formSource', draftKey, formId],
    async (store) => ({
      ...(await load(store)),
      draftKey,
      draft: await findFormDraft(store, draftKey),
    }),
    { enabled: (query) => query.state.data === undefined },
  );
}
