import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getColorNames({ variant, isDestructive, disabled }) {
  const tint = isDestructive ? 'error' : 'primary';
  if (variant !== 'filled') return { content: disabled ? 'onSurfaceVariant' : tint };
  if (disabled) return { background: 'outlineVariant', content: 'onSurfaceVariant' };
  return { background: tint, content: isDestructive ? 'onError' : 'onPrimary' };
}

/** @param {'filled' | 'outlined' | 'text'} [props.variant] */
export function Button({
  label,
  icon,
  variant = 'filled',
  isDestructive,
  isLoading,
  disabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, content } = getColorNames({ variant, isDestructive, disabled });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { backgroundColor: colors[background], borderColor: colors.outline },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text weight="semibold" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1 },
  text: { gap: spacing.xs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
