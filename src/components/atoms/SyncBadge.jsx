import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCE_BY_SYNC_STATE = {
  pending: { icon: 'cloud-upload-outline', color: 'onSurfaceVariant' },
  failed: { icon: 'cloud-alert-outline', color: 'error' },
  conflict: { icon: 'swap-horizontal', color: 'warning' },
};

/** Renders nothing for a synced record. */
export function SyncBadge({ syncState, color }) {
  const { t } = useTranslation();
  const appearance = APPEARANCE_BY_SYNC_STATE[syncState];
  if (!appearance) return null;
  return (
    <View style={styles.badge}>
      <Icon name={appearance.icon} size={15} color={color ?? appearance.color} />
      <Text variant="footnote" color={color ?? appearance.color}>
        {t(`common.syncState.${syncState}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
