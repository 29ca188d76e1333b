import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useSyncStatus, useUnsyncedCounts } from '@hooks/useSync';
import { useRetryAllRecords } from '@hooks/useSyncCenter';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

const COLOR_BY_COUNT_NAME = {
  pendingCount: 'onSurface',
  failedCount: 'error',
  conflictCount: 'warning',
};

function CountTile({ name, count }) {
  const { t } = useTranslation();
  const label = t(`sync.counts.${name}`);
  return (
    <Card accessible aria-label={`${label}: ${count}`} isPadded={false} style={styles.tile}>
      <Text variant="headline" color={count > 0 ? COLOR_BY_COUNT_NAME[name] : 'onSurfaceVariant'}>
        {count}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

/** The counts by state, why the last sync failed, and "Retry all". */
export function SyncSummary() {
  const { t, translateError } = useTranslation();
  const { isOnline, isSyncing, errorCode } = useSyncStatus();
  const { data: counts } = useUnsyncedCounts();
  const { runAction: retryAllRecords } = useRetryAllRecords();
  if (!counts) return null;
  return (
    <View style={styles.summary}>
      <View style={styles.tiles}>
        {Object.keys(COLOR_BY_COUNT_NAME).map((name) => (
          <CountTile key={name} name={name} count={counts[name]} />
        ))}
      </View>
      {isOnline && !isSyncing && errorCode && counts.failedCount === 0 && (
        <Notice tone="warning" message={translateError(errorCode)} />
      )}
      {counts.failedCount > 1 && (
        <Button icon="refresh" label={t('sync.failure.retryAll')} onPress={retryAllRecords} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '31%', padding: spacing.md },
});
