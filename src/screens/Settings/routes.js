import { ChangePinScreen } from './ChangePinScreen';

export const settingsRoutes = [{ name: 'ChangePin', component: ChangePinScreen }];
