import { formatMoney } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/metrics';

/** A label and an amount on one line. `textProps` style both texts. */
export function AmountRow({ label, cents, ...textProps }) {
  const amount = formatMoney(cents);
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.row}>
      <Text {...textProps}>{label}</Text>
      <Text {...textProps}>{amount}</Text>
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
