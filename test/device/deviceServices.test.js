import '../setup/mockNativeModules';

import { deviceServices } from '@services/device/deviceServices';

import { createFakeServices } from '../fakes/createFakeServices';

const fakeServices = createFakeServices();

test.each(Object.keys(deviceServices))('the fake %s has every member of the adapter', (name) => {
  expect(Object.keys(fakeServices[name])).toEqual(
    expect.arrayContaining(Object.keys(deviceServices[name])),
  );
});

test('reads the API address and app version from the build', () => {
  expect(deviceServices.config).toEqual({ apiUrl: 'http://127.0.0.1:0', appVersion: '1.2.3' });
});

test("lists the phone's language tags", () => {
  expect(deviceServices.locale.getLanguageTags()).toEqual(['en-US']);
});
