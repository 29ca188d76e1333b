import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { GeotagMap } from '@services/device/GeotagMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: true } } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

test('marks the coordinates on a labelled map', () => {
  render(<GeotagMap lat={-23.5} lng={-46.6} accessibilityLabel="Client location" />);

  const marker = screen.getByRole('image', { name: 'Client location' }).findByType('Marker');
  expect(marker.props.coordinate).toEqual({ latitude: -23.5, longitude: -46.6 });
});

test('exists without a Google Maps key only on iOS', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));

  const adapter = require('@services/device/GeotagMap');

  expect(adapter.GeotagMap).toEqual(Platform.select({ ios: expect.any(Function), android: null }));
});
