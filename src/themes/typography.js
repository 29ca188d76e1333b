import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const MAX_FONT_SCALE = 1.6;
export const LIMITED_FONT_SCALE = 1.25;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};
