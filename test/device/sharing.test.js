import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '@services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file as a PDF', async () => {
  await sharing.shareFile('file:///contract.pdf', { title: 'Contract' });

  expect(shareAsync).toHaveBeenCalledWith('file:///contract.pdf', {
    dialogTitle: 'Contract',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('R$ 250,00');

  expect(Share.share).toHaveBeenCalledWith({ message: 'R$ 250,00' });
});
