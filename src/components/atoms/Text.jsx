import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { fontFamilies, MAX_FONT_SCALE, typography } from '@themes/typography';

const SECONDARY_VARIANTS = ['caption', 'footnote'];

/**
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.weight] A key of `fontFamilies`.
 * @param {string} [props.color] The name of a theme colour.
 */
export function Text({ variant = 'body', weight, color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
