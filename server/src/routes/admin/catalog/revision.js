import { readText } from '../../../pages/input.js';
import { calculateRevision } from '../../../services/catalog/entries.js';

export function readRevision(request) {
  return readText(request.body, 'revision');
}

/**
 * Returns the revision that a form for `value` sends back. A refused form keeps its own until the
 * user has been shown the concurrent edit.
 */
export function getFormRevision(request, value, failure) {
  if (!failure) return calculateRevision(value);
  return failure.currentRevision ?? readRevision(request);
}
