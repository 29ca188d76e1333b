import { getStatement } from '../database/statements.js';

export function listTeams(database) {
  return getStatement(database, 'SELECT id, name FROM teams').all();
}

export function findTeamById(database, id) {
  return getStatement(database, 'SELECT id, name FROM teams WHERE id = ?').get(id) ?? null;
}

export function insertTeam(database, team) {
  getStatement(database, 'INSERT INTO teams (id, name) VALUES (:id, :name)').run(team);
  return team;
}

export function updateTeamName(database, { id, name }) {
  getStatement(database, 'UPDATE teams SET name = ? WHERE id = ?').run(name, id);
}

export function deleteTeam(database, id) {
  getStatement(database, 'DELETE FROM teams WHERE id = ?').run(id);
}
