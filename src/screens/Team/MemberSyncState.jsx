import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

export function MemberSyncState({ member: { active, lastSyncAt, isSyncStale } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const needsAttention = !active || isSyncStale;
  const color = needsAttention ? 'warning' : 'onSurfaceVariant';

  function describeState() {
    if (!active) return t('team.deactivated');
    return lastSyncAt
      ? t('team.lastSync', { time: formatDateTime(lastSyncAt) })
      : t('team.neverSynced');
  }

  return (
    <View style={styles.row}>
      <Icon
        name={needsAttention ? 'cloud-alert-outline' : 'cloud-check-outline'}
        size={16}
        color={color}
      />
      <Text variant="caption" color={color} style={styles.text}>
        {describeState()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
