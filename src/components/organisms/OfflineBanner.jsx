import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useIsOnline } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

/** A strip below the AppBar while the phone has no connection. `children` sit at its right. */
export function OfflineBanner({ children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="caption" color="warning" style={styles.text}>
        <Text variant="caption" weight="semibold" color="warning">
          {t('common.offline.title')}
        </Text>{' '}
        {t('common.offline.message')}
      </Text>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
});
