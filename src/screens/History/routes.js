import { LogContactScreen } from './LogContactScreen';

export const historyRoutes = [{ name: 'LogContact', component: LogContactScreen }];
