import { Router } from 'express';
import { readText } from '../../pages/input.js';
import { listTeams } from '../../repositories/teams.js';
import { searchByName } from '../../services/backOffice/searchByName.js';
import { formatUserReference, searchUsers } from '../../services/backOffice/userSearch.js';

const SUGGESTION_COUNT = 10;

/** Serves the options of the user and team pickers, as JSON arrays of text. */
export function createSuggestionsRouter({ database }) {
  const router = Router();

  const createUserHandler = (filters) => (request, response) => {
    const users = searchUsers(database, { ...filters, query: readText(request.query, 'query') });
    response.json(users.slice(0, SUGGESTION_COUNT).map(formatUserReference));
  };
  router.get('/users', createUserHandler({}));
  router.get('/owners', createUserHandler({ canOwnClients: true }));

  router.get('/teams', (request, response) => {
    const teams = searchByName(listTeams(database), readText(request.query, 'query'));
    response.json(teams.slice(0, SUGGESTION_COUNT).map(({ name }) => name));
  });

  return router;
}
