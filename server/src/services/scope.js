import { ENTITIES, pickFields } from '@soleira/domain';
import { ApiError } from '../errors.js';
import { findRecord } from '../repositories/records.js';
import { findUserById, listTeamMembers, listUserIds } from '../repositories/users.js';

/** Returns, in a stable order, the ids of the users whose clients `user` sees. */
export function listVisibleOwnerIds(database, user) {
  if (user.role === 'admin') return listUserIds(database);
  if (user.role === 'rep') return [user.id];
  return listTeamMembers(database, user.teamId).map((member) => member.id);
}

export function canSeeOwner(database, user, ownerId) {
  if (user.role === 'admin' || user.id === ownerId) return true;
  return user.role === 'supervisor' && findUserById(database, ownerId).teamId === user.teamId;
}

export function listVisibleFields(user, entity) {
  const { fields } = ENTITIES[entity];
  return user.role === 'rep' ? fields.filter((field) => field !== 'reviewFlags') : fields;
}

export function pickVisibleFields(user, entity, record) {
  return pickFields(record, listVisibleFields(user, entity));
}

/** Throws the same `not_found` for an absent sale and for one outside the user's scope. */
export function getVisibleSale(database, user, saleId) {
  const sale = findRecord(database, 'sale', saleId);
  const client = sale && findRecord(database, 'client', sale.clientId);
  if (!client || !canSeeOwner(database, user, client.ownerId)) {
    throw new ApiError('not_found', `sale ${saleId} was not found`);
  }
  return sale;
}
