import { CLIENT_FIELDS, normalizeClient, pickChangedFields, pickFields } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import { requireFound } from '../../errors.js';
import { findRecord } from '../../repositories/records.js';
import { recordAudit } from '../audit.js';
import { updateClient } from '../clients.js';

/** The geotag is captured at the client's door, so only the app sets it. */
export const EDITABLE_CLIENT_FIELDS = CLIENT_FIELDS.filter(
  (field) => !['lat', 'lng'].includes(field),
);

export function getClient(database, clientId) {
  return requireFound(findRecord(database, 'client', clientId), `client ${clientId}`);
}

/** Returns, in stored form, the editable fields of `values` that differ from `initialValues`. */
export function pickClientChanges(initialValues, values) {
  const normalizeValues = (client) => pickFields(normalizeClient(client), EDITABLE_CLIENT_FIELDS);
  return pickChangedFields(normalizeValues(initialValues), normalizeValues(values));
}

/** Saves nothing for empty `changes`, because a new version would conflict with offline edits. */
export function editClient(context, actor, { clientId, baseVersion, changes }) {
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  runInTransaction(context.database, () => {
    const { name } = updateClient(context, actor, { clientId, baseVersion, changes });
    recordAudit(context, actor, 'client_updated', { clientId, clientName: name, fields });
  });
}
