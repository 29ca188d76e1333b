import { appState } from './appState';
import { biometrics } from './biometrics';
import { clock } from './clock';
import { config } from './config';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { GeotagMap } from './GeotagMap';
import { haptics } from './haptics';
import { linking } from './linking';
import { locale } from './locale';
import { location } from './location';
import { logger } from './logger';
import { network } from './network';
import { notifications } from './notifications';
import { orientation } from './orientation';
import { preferences } from './preferences';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { signatureCapture } from './signatureCapture';
import { splashScreen } from './splashScreen';
import { sqlite } from './sqlite';

/** The `services` prop of <App> on a phone. It has no `httpAdapter`, so axios uses its default. */
export const deviceServices = {
  appState,
  biometrics,
  clock,
  config,
  crypto,
  DatePicker,
  files,
  GeotagMap,
  haptics,
  linking,
  locale,
  location,
  logger,
  network,
  notifications,
  orientation,
  preferences,
  printer,
  screenPrivacy,
  secureStore,
  sharing,
  signatureCapture,
  splashScreen,
  sqlite,
};
