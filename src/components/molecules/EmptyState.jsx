import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

/** Fills the free space with an explanation. `children` is the button for the next step. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={52} color="primary" />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.primaryContainer,
  },
  actions: { minWidth: 160, marginTop: spacing.md, gap: spacing.sm },
});
