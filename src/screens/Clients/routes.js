import { ClientDetailScreen } from './ClientDetailScreen';
import { ClientFormScreen } from './ClientFormScreen';
import { DependentFormScreen } from './DependentFormScreen';

export const clientRoutes = [
  { name: 'ClientForm', component: ClientFormScreen },
  { name: 'ClientDetail', component: ClientDetailScreen },
  { name: 'DependentForm', component: DependentFormScreen },
];
