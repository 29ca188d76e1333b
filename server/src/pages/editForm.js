// An edit form posts back its `initialValues`, which tell the admin's changes from anyone else's.
import { pickChangedFields, pickFields } from '@soleira/domain';
import { readFields, readText } from './input.js';

export function buildEditForm(values) {
  return { values, initialValues: values, errors: {}, concurrentChanges: null };
}

export function readEditForm(body, fields) {
  const readInitialValue = (field) => [field, readText(body, `initial.${field}`)];
  return {
    ...buildEditForm(readFields(body, fields)),
    initialValues: Object.fromEntries(fields.map(readInitialValue)),
  };
}

/** Returns whether saving the form would replace a value that was stored after it was rendered. */
export function overwritesConcurrentEdit({ values, initialValues }, savedValues) {
  return Object.entries(savedValues).some(
    ([field, savedValue]) => savedValue !== initialValues[field] && savedValue !== values[field],
  );
}

/** Moves the admin's changes onto `savedValues`, for review before another save. */
export function rebaseEditForm(
  { values, initialValues },
  savedValues,
  pickChanges = pickChangedFields,
) {
  const listChangedFields = (otherValues) => Object.keys(pickChanges(initialValues, otherValues));
  const editedValues = pickFields(values, listChangedFields(values));
  return {
    ...buildEditForm(savedValues),
    values: { ...savedValues, ...editedValues },
    concurrentChanges: listChangedFields(savedValues).map((field) => ({
      field,
      savedValue: savedValues[field],
      typedValue: editedValues[field],
    })),
  };
}
