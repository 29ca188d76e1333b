import nodeAxios from 'axios/dist/node/axios.cjs';

import { createCallRecorder } from './createCallRecorder';
import { createFakeAppState } from './createFakeAppState';
import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeClock } from './createFakeClock';
import { createFakeCrypto } from './createFakeCrypto';
import { createFakeFiles } from './createFakeFiles';
import { createFakeLinking } from './createFakeLinking';
import { createFakeLocation } from './createFakeLocation';
import { createFakeLogger } from './createFakeLogger';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinter } from './createFakePrinter';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSignatureCapture } from './createFakeSignatureCapture';
import { createFakeSqlite } from './createFakeSqlite';
import { createFakeStorage } from './createFakeStorage';

/** Every service except the two components, so it loads without React Native or Jest. */
export function createHeadlessServices(overrides = {}) {
  const { clock = createFakeClock(), files = createFakeFiles() } = overrides;
  return {
    // Port 0 accepts no connection: a test that needs a server passes its own `config`.
    config: { apiUrl: 'http://127.0.0.1:0', appVersion: '1.0.0' },
    clock,
    // Under a phone preset `axios` resolves to a build that has no Node adapter.
    httpAdapter: nodeAxios.getAdapter('http'),
    sqlite: createFakeSqlite(),
    crypto: createFakeCrypto(),
    secureStore: createFakeStorage(),
    preferences: createFakeStorage(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    locale: { getLanguageTags: () => ['en-US'] },
    logger: createFakeLogger(),
    splashScreen: createCallRecorder(['hide']),
    files,
    printer: createFakePrinter({ files }),
    sharing: createFakeSharing({ files }),
    signatureCapture: createFakeSignatureCapture(),
    orientation: createCallRecorder(['lockLandscape', 'lockPortrait']),
    haptics: createCallRecorder(['notifySuccess', 'notifyError', 'notifySelection']),
    biometrics: createFakeBiometrics(),
    screenPrivacy: createCallRecorder(['enable']),
    location: createFakeLocation(),
    notifications: createFakeNotifications({ clock }),
    linking: createFakeLinking(),
    ...overrides,
  };
}
