import { setImmediate } from 'node:timers/promises';
import { collectErrors } from '@soleira/domain';
import { runInTransaction } from '../../database/statements.js';
import { countOwnedClients, listOwnedClients } from '../../repositories/backOffice/clients.js';
import { findUserById } from '../../repositories/users.js';
import { updateClient } from '../clients.js';
import { assertValid } from '../validation.js';
import { resolveUserReference } from './userSearch.js';

const BATCH_SIZE = 50;

function checkNewOwner(owner, formerOwnerId) {
  if (!owner) return 'required';
  if (owner.id === formerOwnerId) return 'same_owner';
  return owner.active && owner.role !== 'admin' ? null : 'invalid_owner';
}

/** Returns the user that a picker's `text` names, or throws an error for the field `newOwner`. */
export function resolveNewOwner(database, text, formerOwnerId) {
  const { user, errorCode } = resolveUserReference(database, text, { canOwnClients: true });
  const owner = user && findUserById(database, user.id);
  assertValid(collectErrors({ newOwner: errorCode ?? checkNewOwner(owner, formerOwnerId) }));
  return owner;
}

export function reassignClient(context, actor, { id, version }, ownerId) {
  updateClient(context, actor, { clientId: id, baseVersion: version, changes: { ownerId } });
}

/** Commits in batches and yields between them, so that sync requests are served meanwhile. */
export async function reassignAllClients(context, actor, { formerOwnerId, newOwnerId }) {
  // Without this bound, two simultaneous reassignments in opposite directions would never end.
  const initialCount = countOwnedClients(context.database, formerOwnerId);
  let clientCount = 0;
  while (clientCount < initialCount) {
    const clients = listOwnedClients(context.database, formerOwnerId, BATCH_SIZE);
    if (clients.length === 0) break;
    runInTransaction(context.database, () => {
      for (const client of clients) reassignClient(context, actor, client, newOwnerId);
    });
    clientCount += clients.length;
    await setImmediate();
  }
  return clientCount;
}
