import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { fontFamilies, LIMITED_FONT_SCALE, MAX_FONT_SCALE, typography } from '@themes/typography';

const SECONDARY_VARIANTS = ['caption', 'footnote'];

/**
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.weight] A key of `fontFamilies`.
 * @param {string} [props.color] The name of a theme colour.
 * @param {boolean} [props.hasLimitedScale] For text that would crowd out the content if enlarged.
 */
export function Text({
  variant = 'body',
  weight,
  color,
  align,
  hasLimitedScale,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <NativeText
      maxFontSizeMultiplier={hasLimitedScale ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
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
