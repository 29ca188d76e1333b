import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** A fixed drawing of streets with a pin: the preview loads no map tiles. */
export function PreviewGeotagMap({ style, accessibilityLabel }) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={accessibilityLabel} style={[{ overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={160} fill={colors.outlineVariant} />
        <Path
          d="M-10 42 370 8M-10 112 370 78M-10 182 370 148M40-10 58 170M128-10 146 170M216-10 234 170M304-10 322 170"
          stroke={colors.surface}
          strokeWidth={10}
        />
        <Path
          d="M180 92c-9-12-14-19-14-26a14 14 0 0 1 28 0c0 7-5 14-14 26z"
          fill={colors.primary}
        />
        <Circle cx={180} cy={66} r={5} fill={colors.surface} />
      </Svg>
    </View>
  );
}
