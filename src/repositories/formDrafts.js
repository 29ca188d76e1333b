// Unfinished forms. They stay on the phone and are never synced.
import { runTransaction } from './transaction';

export async function findFormDraft({ database }, key) {
  const row = await database.selectOne('SELECT content FROM form_drafts WHERE key = ?', [key]);
  return row ? JSON.parse(row.content) : null;
}

/** Stores nothing for a client that has left the user's scope while the form was open. */
export function saveFormDraft(store, { key, clientId = null, draft }) {
  return runTransaction(store, ({ database }) =>
    database.runStatement(
      `INSERT OR REPLACE INTO form_drafts (key, content, clientId)
       SELECT ?, ?, ? WHERE ? IS NULL OR EXISTS (SELECT 1 FROM clients WHERE id = ?)`,
      [key, JSON.stringify(draft), clientId, clientId, clientId],
    ),
  );
}

export function deleteFormDraft(store, key) {
  return runTransaction(store, ({ database }) =>
    database.runStatement('DELETE FROM form_drafts WHERE key = ?', [key]),
  );
}

/** Commits `writeRecords(store)` and the draft's deletion together, so a saved form never returns. */
export function completeFormDraft(store, { key, writeRecords }) {
  return runTransaction(store, async (store) => {
    await deleteFormDraft(store, key);
    return writeRecords?.(store);
  });
}
