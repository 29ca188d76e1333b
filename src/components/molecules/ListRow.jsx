import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { spacing } from '@themes/metrics';

/**
 * A row of a card. With `label` it reads as a label above a value, and otherwise as a title above a
 * subtitle. With `onPress` it is a button, and `trailing` defaults to a chevron.
 */
export function ListRow({
  icon,
  leading,
  label,
  title,
  subtitle,
  trailing,
  titleLineCount,
  onPress,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.texts}>
        {label ? <Text variant="caption">{label}</Text> : null}
        <Text weight={label ? 'regular' : 'semibold'} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing === undefined && onPress && <Icon name="chevron-right" />}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  trailing: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '50%' },
});
