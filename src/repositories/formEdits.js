import { pickChangedFields, pickFields } from '@soleira/domain';

import { AppError } from '@services/errors';

/**
 * Returns the fields that the user changed in a form that was opened with `initialValues`.
 *
 * @throws {AppError} `concurrent_edit` if a pull has changed one of those fields in `record`.
 *   To overwrite them, save again with `details.currentValues` merged into `initialValues`.
 */
export function getFormChanges(record, initialValues, values) {
  const changes = pickChangedFields(initialValues, values);
  const conflictingFields = Object.keys(changes).filter(
    (field) => record[field] !== initialValues[field] && record[field] !== values[field],
  );
  if (conflictingFields.length > 0) {
    throw new AppError('concurrent_edit', `${conflictingFields} changed while the form was open`, {
      currentValues: pickFields(record, conflictingFields),
    });
  }
  return pickChangedFields(record, changes);
}
