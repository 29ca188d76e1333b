import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, darkStatusColors, lightColors, lightStatusColors } from './colors';
import { fontFamilies } from './typography';

/** Maps the Material roles that the app has no token for, so no Paper default shows. */
function buildMaterialAliases(colors) {
  const { primary, onPrimary, primaryContainer, surface } = colors;
  return {
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: colors.info,
    onTertiary: onPrimary,
    tertiaryContainer: colors.infoContainer,
    onTertiaryContainer: colors.info,
    onErrorContainer: colors.error,
    onBackground: colors.onSurface,
    inversePrimary: primaryContainer,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.onSurfaceVariant,
    scrim: colors.shadow,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function buildNavigationTheme(dark, colors) {
  const buildFont = (weight) => ({ fontFamily: fontFamilies[weight], fontWeight: 'normal' });
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: buildFont('regular'),
      medium: buildFont('semibold'),
      bold: buildFont('bold'),
      heavy: buildFont('bold'),
    },
  };
}

function buildTheme(paperTheme, colors, statusColors) {
  return {
    ...paperTheme,
    roundness: 3,
    colors: { ...buildMaterialAliases(colors), ...colors },
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    statusColors,
    navigation: buildNavigationTheme(paperTheme.dark, colors),
  };
}

export const appThemes = {
  light: buildTheme(MD3LightTheme, lightColors, lightStatusColors),
  dark: buildTheme(MD3DarkTheme, darkColors, darkStatusColors),
};
