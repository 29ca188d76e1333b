// Triggers record what the server really writes. The log is in the server's database, so a restore
// takes it back together with the records.

/** The columns that the model's users edit. A row's `id` stands for its creation. */
export const LOGGED_COLUMNS = {
  clients: ['id', 'notes', 'complement', 'ownerId', 'deleted'],
  dependents: ['id', 'name', 'deleted'],
  simulations: ['id'],
  sales: ['id', 'startDate', 'status'],
  history_entries: ['id'],
};

export function installWriteLog(database) {
  database.exec('CREATE TABLE write_log (recordId, field, oldValue, newValue)');
  for (const [table, columns] of Object.entries(LOGGED_COLUMNS)) {
    const logInsert = (column) =>
      `INSERT INTO write_log VALUES (new.id, '${column}', NULL, new.${column});`;
    const logUpdate = (column) =>
      `INSERT INTO write_log SELECT new.id, '${column}', old.${column}, new.${column}
       WHERE old.${column} IS NOT new.${column};`;
    database.exec(`
      CREATE TRIGGER log_${table}_insert AFTER INSERT ON ${table}
      BEGIN ${columns.map(logInsert).join('')} END;
      CREATE TRIGGER log_${table}_update AFTER UPDATE ON ${table}
      BEGIN ${columns.map(logUpdate).join('')} END;
    `);
  }
}
