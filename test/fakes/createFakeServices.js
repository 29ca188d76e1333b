import { createHeadlessServices } from './createHeadlessServices';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeGeotagMap } from './FakeGeotagMap';

/** The `services` prop of <App>. Rendering again with the same object is an app restart. */
export function createFakeServices(overrides = {}) {
  return createHeadlessServices({
    DatePicker: FakeDatePicker,
    GeotagMap: FakeGeotagMap,
    ...overrides,
  });
}
