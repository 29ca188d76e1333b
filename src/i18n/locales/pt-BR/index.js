import auth from './auth.json';
import clients from './clients.json';
import common from './common.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import sales from './sales.json';
import settings from './settings.json';
import simulation from './simulation.json';
import sync from './sync.json';
import team from './team.json';

export default {
  auth,
  clients,
  common,
  errors,
  history,
  home,
  sales,
  settings,
  simulation,
  sync,
  team,
};
