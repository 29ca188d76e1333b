import nodeAxios from 'axios/dist/node/axios.cjs';

import { createHeadlessServices } from './createHeadlessServices';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeGeotagMap } from './FakeGeotagMap';

/** The `services` prop of <App>. Rendering again with the same object is an app restart. */
export function createFakeServices(overrides = {}) {
  return createHeadlessServices({
    // Under a phone preset `axios` resolves to a build that has no Node adapter.
    httpAdapter: nodeAxios.getAdapter('http'),
    DatePicker: FakeDatePicker,
    GeotagMap: FakeGeotagMap,
    ...overrides,
  });
}
