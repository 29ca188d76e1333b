import { Linking } from 'react-native';

export const linking = {
  /** Resolves to false when no app handles `url`. Unlike canOpenURL, it needs no scheme list. */
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
