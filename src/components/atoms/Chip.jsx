import { View } from 'react-native';

import { useServices } from '@context/ServicesContext';
import { useStyles } from '@hooks/useStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A filter or choice. It is drawn 36 points high inside a full-size touch target.
 *
 * @param {'radio' | 'checkbox' | 'button'} [props.role]
 */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'radio',
  onPress,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? 'primary' : 'onSurface';

  function handlePress() {
    haptics.notifySelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
});
