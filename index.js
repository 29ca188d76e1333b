import { registerRootComponent } from 'expo';

import App from './src/App';
import { deviceServices } from './src/services/device/deviceServices';

function PhoneApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(PhoneApp);
