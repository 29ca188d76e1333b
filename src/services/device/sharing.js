import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareFile: (uri, { title }) =>
    shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
