import { clock } from '@services/device/clock';
import { crypto } from '@services/device/crypto';
import { locale } from '@services/device/locale';
import { logger } from '@services/device/logger';
import { preferences } from '@services/device/preferences';

import { version } from '../../package.json';
import { createCallRecorder } from '../../test/fakes/createCallRecorder';
import { createFakeBiometrics } from '../../test/fakes/createFakeBiometrics';
import { createFakeFiles } from '../../test/fakes/createFakeFiles';
import { createFakeLocation } from '../../test/fakes/createFakeLocation';
import { createPreviewAppState } from './createPreviewAppState';
import { createPreviewLinking } from './createPreviewLinking';
import { createPreviewNetwork } from './createPreviewNetwork';
import { createPreviewNotifications } from './createPreviewNotifications';
import { createPreviewPrinter } from './createPreviewPrinter';
import { createPreviewSharing } from './createPreviewSharing';
import { createPreviewSignatureCapture } from './createPreviewSignatureCapture';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewGeotagMap } from './PreviewGeotagMap';
import { previewSecureStore } from './previewSecureStore';
import { previewSqlite } from './previewSqlite';

/**
 * The `services` prop of <App> in a browser. Query parameters:
 * - `apiUrl`: the server's address, by default the one that `npm run dev` started
 * - `location`, `notifications`: the permission, `undetermined` (default), `granted` or `denied`
 * - `biometrics`: every prompt's result, `success`, `failed` or `cancelled`; absent means no sensor
 */
export function createPreviewServices(searchParams) {
  const query = Object.fromEntries(searchParams);
  const appState = createPreviewAppState();
  const files = createFakeFiles();
  const printer = createPreviewPrinter({ files });

  return {
    config: {
      apiUrl: query.apiUrl ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL,
      appVersion: version,
    },
    clock,
    sqlite: previewSqlite,
    crypto,
    secureStore: previewSecureStore,
    preferences,
    network: createPreviewNetwork(),
    appState,
    locale,
    logger,
    splashScreen: createCallRecorder(['hide']),
    files,
    printer,
    sharing: createPreviewSharing({ printer }),
    signatureCapture: createPreviewSignatureCapture(),
    orientation: createCallRecorder(['lockLandscape', 'lockPortrait']),
    haptics: createCallRecorder(['notifySuccess', 'notifyError', 'notifySelection']),
    biometrics: createFakeBiometrics({
      isAvailable: 'biometrics' in query,
      result: query.biometrics,
    }),
    screenPrivacy: createCallRecorder(['enable']),
    location: createFakeLocation({ permission: query.location }),
    notifications: createPreviewNotifications({ clock, permission: query.notifications }),
    linking: createPreviewLinking({ appState }),
    DatePicker: PreviewDatePicker,
    GeotagMap: PreviewGeotagMap,
  };
}
