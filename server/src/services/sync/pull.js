import { ENTITIES, ENTITY_NAMES } from '@soleira/domain';
import { ApiError } from '../../errors.js';
import {
  listChanges,
  listRemovedClientIds,
  selectPageJson,
} from '../../repositories/changeFeed.js';
import { addScopeHistory } from '../../repositories/scopeHistory.js';
import { listVisibleFields, listVisibleOwnerIds } from '../scope.js';
import { hashSha256 } from '../tokens.js';
import { recordSyncTime } from './syncTime.js';

const PAGE_SIZE = 1000;
const CURSOR_PATTERN = /^(\d{1,15})\.([0-9a-f]{16})$/;

function parseCursor(cursor, expectedScopeHash) {
  const [, sequence, scopeHash] = cursor.match(CURSOR_PATTERN) ?? [];
  if (!sequence) throw new ApiError('invalid_cursor', 'since must be a cursor from GET /changes');
  if (scopeHash !== expectedScopeHash) {
    throw new ApiError('scope_changed', "the caller's role or team changed; pull without since");
  }
  return Number(sequence);
}

/** Returns the JSON text of the page that follows `cursor`, or of the first page without one. */
export function getChangesJson(context, user, cursor) {
  const { database } = context;
  const ownerIds = listVisibleOwnerIds(database, user);
  const scopeHash = hashSha256([user.role, ...ownerIds].join()).slice(0, 16);
  const afterSequence = cursor ? parseCursor(cursor, scopeHash) : 0;
  if (!cursor && user.role === 'supervisor') addScopeHistory(database, user.id, ownerIds);
  recordSyncTime(context, user);

  const changes = listChanges(database, { ownerIds, afterSequence, limit: PAGE_SIZE + 1 });
  const lastSequence = changes.slice(0, PAGE_SIZE).at(-1)?.sequence ?? afterSequence;
  const page = { ownerIds, afterSequence, lastSequence };
  const changedEntities = new Set(changes.map((change) => change.entity));
  const selectRecordsJson = (entity) =>
    changedEntities.has(entity)
      ? selectPageJson(database, page, { entity, fields: listVisibleFields(user, entity) })
      : '[]';
  const removedClientIds = changedEntities.has('removal')
    ? listRemovedClientIds(database, page)
    : [];

  const properties = [
    `"cursor":"${lastSequence}.${scopeHash}"`,
    `"hasMore":${changes.length > PAGE_SIZE}`,
    ...ENTITY_NAMES.map(
      (entity) => `"${ENTITIES[entity].collection}":${selectRecordsJson(entity)}`,
    ),
    `"removedClientIds":${JSON.stringify(removedClientIds)}`,
  ];
  return `{${properties.join(',')}}`;
}
