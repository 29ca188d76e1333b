import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';
import { radius } from '@themes/metrics';

/** Illustrates a figure that is also given as text. `fraction` is from 0 to 1. */
export function ProportionBar({ fraction, style }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.primaryContainer },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.primary },
});
