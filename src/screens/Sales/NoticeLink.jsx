import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@themes/metrics';

/** The next step that a Notice offers, in the colour of its `tone`. */
export function NoticeLink({ tone, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Text weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
