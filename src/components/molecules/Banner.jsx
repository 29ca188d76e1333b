import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { spacing } from '@themes/metrics';

/** A full-width row below the AppBar. `color` is the name of a theme colour. */
export function Banner({ color, ...viewProps }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.outlineVariant };
  return <View style={[styles.banner, colorStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
});
