import { IdleProposalsScreen } from './IdleProposalsScreen';
import { TeamMemberScreen } from './TeamMemberScreen';
import { TeamScreen } from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen },
  { name: 'TeamMember', component: TeamMemberScreen },
  { name: 'IdleProposals', component: IdleProposalsScreen },
];
