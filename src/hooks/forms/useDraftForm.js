import { pickChangedFields, pickFields } from '@soleira/domain';
import { setNestedObjectValues, useFormik } from 'formik';
import { useState } from 'react';

import { useAction } from '../useAction';
import { useToast } from '../useToast';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { toFormValues } from './useFormSource';
import { useStoredDraft } from './useStoredDraft';

/**
 * A draft holds the changed fields and the values that they had when the edit began. A restored
 * form therefore shows the record's other fields as they are now, and still detects a concurrent edit.
 */
function buildDraft(initialValues, values, presetFields = []) {
  const changedFields = Object.keys(pickChangedFields(initialValues, values));
  if (changedFields.length === 0) return null;
  return {
    changes: pickFields(values, [...presetFields, ...changedFields]),
    initialValues: pickFields(initialValues, changedFields),
  };
}

/**
 * A Formik form that survives termination and asks before it discards or overwrites anything.
 * `FormLayout` renders the result.
 *
 * @param {object} options.source The data of `useFormSource`.
 * @param {string[]} [options.presetFields] Fields whose initial value comes from the route. A draft
 *   stores them even when unchanged, because the form can be reopened with other parameters.
 * @param {(values) => object} options.validate Returns error codes by field.
 * @param {(values) => Promise} [options.prepareSave] Runs before the transaction opens.
 * @param {(store, { initialValues, values }) => Promise<object>} options.saveRecord
 * @param {(record) => void} options.onSaved Leaves the screen.
 */
export function useDraftForm({ source, presetFields, validate, prepareSave, saveRecord, onSaved }) {
  const { showError } = useToast();
  const [initialValues, setInitialValues] = useState({
    ...source.values,
    ...source.draft?.initialValues,
  });
  const [isRestored, setIsRestored] = useState(source.draft !== null);
  const [pulledValues, setPulledValues] = useState(null);

  const restoredValues = { ...source.values, ...source.draft?.changes };
  const formik = useFormik({
    initialValues: restoredValues,
    initialErrors: validate(restoredValues),
    initialTouched: setNestedObjectValues(source.draft?.changes ?? {}, true),
    validateOnBlur: false,
    validate,
    onSubmit: (values) => saveForm({ initialValues, values }),
  });

  const draft = buildDraft(initialValues, formik.values, presetFields);
  const completeDraft = useStoredDraft(source, draft);
  const allowRemoval = useDiscardConfirmation({
    isChanged: draft !== null,
    onDiscard: completeDraft,
  });

  async function completeForm(writeRecords) {
    const result = await completeDraft(writeRecords);
    allowRemoval();
    return result;
  }

  const saving = useAction(async (edit) => {
    await prepareSave?.(edit.values);
    return completeForm((store) => saveRecord(store, edit));
  });

  function handleSaveError(error) {
    if (error.code === 'concurrent_edit') {
      setPulledValues(toFormValues(error.details.currentValues));
      return;
    }
    if (error.details?.fieldErrors) formik.setErrors(error.details.fieldErrors);
    showError(error);
  }

  function saveForm(edit) {
    return saving.runAction(edit, { onSuccess: onSaved, onError: handleSaveError });
  }

  function resolveConcurrentEdit(values) {
    const edit = { initialValues: { ...initialValues, ...pulledValues }, values };
    setPulledValues(null);
    setInitialValues(edit.initialValues);
    formik.setValues(values);
    saveForm(edit);
  }

  function discardRestoredDraft() {
    setIsRestored(false);
    setInitialValues(source.values);
    formik.resetForm({ values: source.values, errors: validate(source.values), touched: {} });
  }

  return {
    formik,
    errors: formik.errors,
    isSaving: saving.isRunning,
    isRestored,
    discardRestoredDraft,
    completeForm,
    concurrentEdit: pulledValues && {
      pulledValues,
      keepTypedValues: () => resolveConcurrentEdit(formik.values),
      takePulledValues: () => resolveConcurrentEdit({ ...formik.values, ...pulledValues }),
      cancelSave: () => setPulledValues(null),
    },
  };
}
