import { FollowUpsScreen } from './FollowUpsScreen';

export const homeRoutes = [{ name: 'FollowUps', component: FollowUpsScreen }];
