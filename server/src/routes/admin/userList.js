import { ROLES } from '@soleira/domain';
import { readFields, readOption } from '../../pages/input.js';
import { loadPage, sliceRange } from '../../pages/pagination.js';
import { renderPage } from '../../pages/render.js';
import { ACCOUNT_STATUSES } from '../../repositories/backOffice/accounts.js';
import { countOwnedClients } from '../../repositories/backOffice/clients.js';
import { getAccount } from '../../services/backOffice/accounts.js';
import { findTeamByName } from '../../services/teams.js';
import { searchUsers } from '../../services/backOffice/userSearch.js';

export function renderUserList(database, { query }, response) {
  const { t } = response.locals;
  const values = {
    ...readFields(query, ['query', 'team']),
    role: readOption(query, 'role', ROLES),
    status: readOption(query, 'status', ACCOUNT_STATUSES),
    clients: readOption(query, 'clients', ['owned']),
  };
  const team = values.team ? findTeamByName(database, values.team) : null;
  const teamError = values.team && !team && t('validation.team_not_found');
  const filters = { ...values, teamId: team?.id, ownsClients: values.clients === 'owned' };
  const matches = teamError ? [] : searchUsers(database, filters);
  const loadRow = ({ id }) => ({
    ...getAccount(database, id),
    clientCount: countOwnedClients(database, id),
  });
  renderPage(response, 'users/list', {
    title: t('navigation.users'),
    roles: ROLES,
    statuses: ACCOUNT_STATUSES,
    values,
    teamError,
    page: loadPage(query, (range) => sliceRange(matches, range).map(loadRow)),
  });
}
