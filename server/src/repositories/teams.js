import { getStatement } from '../database/statements.js';

export function findTeamByName(database, name) {
  return getStatement(database, 'SELECT id, name FROM teams WHERE name = ?').get(name) ?? null;
}

export function insertTeam(database, team) {
  getStatement(database, 'INSERT INTO teams (id, name) VALUES (:id, :name)').run(team);
  return team;
}
