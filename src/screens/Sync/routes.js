import { SyncCenterScreen } from './SyncCenterScreen';

export const syncRoutes = [{ name: 'SyncCenter', component: SyncCenterScreen }];
