import { Router } from 'express';
import {
  buildEditForm,
  overwritesConcurrentEdit,
  readEditForm,
  rebaseEditForm,
} from '../../pages/editForm.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readFields } from '../../pages/input.js';
import { loadPage, sliceRange } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import { listTeams } from '../../repositories/teams.js';
import { searchByName } from '../../services/backOffice/searchByName.js';
import { createTeam, deleteEmptyTeam, getTeam, renameTeam } from '../../services/teams.js';

const TEAM_FIELDS = ['name'];

/** @param {object} [team] Absent for a new team. */
function renderForm(response, team, form) {
  const title = response.locals.t(team ? 'teams.edit' : 'teams.create');
  renderPage(response, 'teams/form', { title, team, ...form });
}

export function createTeamsRouter(context) {
  const { database } = context;
  const router = Router();

  function saveTeam({ team, user, body }, response) {
    const form = readEditForm(body, TEAM_FIELDS);
    const savedValues = readFields(team, TEAM_FIELDS);
    if (overwritesConcurrentEdit(form, savedValues)) {
      return renderForm(response.status(409), team, rebaseEditForm(form, savedValues));
    }
    const { name } = form.values;
    try {
      if (team) renameTeam(context, user, { id: team.id, name });
      else createTeam(context, user, { name });
    } catch (error) {
      const errors = translateFieldErrors(response, error);
      return renderForm(response.status(error.status), team, { ...form, errors });
    }
    setFlash(response, response.locals.t('teams.saved', { name }));
    response.redirect(303, '/admin/teams');
  }

  router.param('teamId', (request, _response, next, teamId) => {
    request.team = getTeam(database, teamId);
    next();
  });

  router.get('/', (request, response) => {
    const { query } = readFields(request.query, ['query']);
    const matches = searchByName(listTeams(database), query);
    const listRows = (range) => sliceRange(matches, range).map(({ id }) => getTeam(database, id));
    const title = response.locals.t('navigation.teams');
    renderPage(response, 'teams/list', { title, query, page: loadPage(request.query, listRows) });
  });

  router.get(['/new', '/:teamId'], ({ team }, response) => {
    renderForm(response, team, buildEditForm(readFields(team, TEAM_FIELDS)));
  });
  router.post(['/new', '/:teamId'], saveTeam);

  router.post('/:teamId/delete', ({ team, user }, response) => {
    try {
      deleteEmptyTeam(context, user, team.id);
      setFlash(response, response.locals.t('teams.deleted', { name: team.name }));
    } catch (error) {
      setFlash(response, translateFieldErrors(response, error).memberCount, 'error');
    }
    response.redirect(303, '/admin/teams');
  });

  return router;
}
