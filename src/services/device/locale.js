import { getLocales } from 'expo-localization';

export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
