import { Linking } from 'react-native';

import { linking } from '@services/device/linking';

test('returns true when an app opens the URL', async () => {
  Linking.openURL.mockResolvedValue();

  expect(await linking.openUrl('tel:+5511900000123')).toBe(true);
});

test('returns false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await linking.openUrl('whatsapp://send')).toBe(false);
});
