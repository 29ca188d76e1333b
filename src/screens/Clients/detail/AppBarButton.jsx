import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

/** A translucent button on the app bar's colour. */
export function AppBarButton({ icon, label, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={18} color="onAppBar" />
      <Text variant="caption" weight="semibold" color="onAppBar" hasLimitedScale>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.appBarControl,
  },
});
