import { formatMoney } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/metrics';

/** A label and an amount on one line. `textProps` style both texts. */
export function AmountRow({ label, cents, ...textProps }) {
  return (
    <View accessible style={styles.row}>
      <Text {...textProps}>{label}</Text>
      <Text {...textProps}>{formatMoney(cents)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
