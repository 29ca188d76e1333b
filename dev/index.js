import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './fakes/createPreviewServices';

const services = createPreviewServices(new URLSearchParams(window.location.search));

// Skia binds to CanvasKit when it is first imported, so the app is required only afterwards.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  const { default: App } = require('../src/App');
  registerRootComponent(() => <App services={services} />);
});
