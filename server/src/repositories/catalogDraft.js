import { getStatement } from '../database/statements.js';

export function listDraftChanges(database) {
  return getStatement(database, 'SELECT * FROM catalog_draft_changes ORDER BY rowid')
    .all()
    .map(({ key, baseValue, value, editorIds }) => ({
      key,
      baseValue: JSON.parse(baseValue),
      value: JSON.parse(value),
      editorIds: JSON.parse(editorIds),
    }));
}

export function saveDraftChange(database, { key, baseValue, value, editorIds }) {
  getStatement(
    database,
    `INSERT INTO catalog_draft_changes (key, baseValue, value, editorIds) VALUES (?, ?, ?, ?)
     ON CONFLICT (key) DO UPDATE
     SET baseValue = excluded.baseValue, value = excluded.value, editorIds = excluded.editorIds`,
  ).run(key, JSON.stringify(baseValue), JSON.stringify(value), JSON.stringify(editorIds));
}

export function deleteDraftChange(database, key) {
  getStatement(database, 'DELETE FROM catalog_draft_changes WHERE key = ?').run(key);
}

export function deleteAllDraftChanges(database) {
  getStatement(database, 'DELETE FROM catalog_draft_changes').run();
}
