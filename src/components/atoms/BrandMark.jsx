import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

/** The logo, for use on the app bar colour. */
export function BrandMark({ size = 64 }) {
  const { onAppBar, accent } = useTheme().colors;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
    >
      <Path d="M12 47V27L32 9l20 18v20" stroke={onAppBar} strokeWidth={5} strokeLinejoin="round" />
      <Path
        d="M32 45c-7-5-11-9-11-13.5a5.8 5.8 0 0 1 11-2.5 5.8 5.8 0 0 1 11 2.5C43 36 39 40 32 45z"
        fill={onAppBar}
      />
      <Path d="M11 57h42" stroke={accent} strokeWidth={6} />
    </Svg>
  );
}
