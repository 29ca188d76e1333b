import { toCalendarDate } from '@soleira/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@components/atoms/Icon';
import { ProportionBar } from '@components/atoms/ProportionBar';
import { Text } from '@components/atoms/Text';
import { Banner } from '@components/molecules/Banner';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useLastSyncAt, useSyncStatus, useUnsyncedCounts } from '@hooks/useSync';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

import { OfflineBanner } from './OfflineBanner';

function LastSyncTime({ color }) {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useDateFormatters();
  const today = useToday();
  const { data: lastSyncAt, isSuccess } = useLastSyncAt();

  function formatLastSync() {
    const isToday = toCalendarDate(new Date(lastSyncAt)) === today;
    const time = formatTime(lastSyncAt);
    return t('sync.status.lastSync', {
      time: isToday ? time : `${formatDate(lastSyncAt, 'short')}, ${time}`,
    });
  }

  if (!isSuccess) return null;
  return (
    <Text hasLimitedScale variant="caption" color={color} align="right" style={styles.lastSync}>
      {lastSyncAt ? formatLastSync() : t('sync.status.neverSynced')}
    </Text>
  );
}

/** A pull does not know its total, so it shows only a running count. */
function SyncProgress({ phase, completedCount = 0, totalCount }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const pendingCount = useUnsyncedCounts().data?.pendingCount ?? 0;
  const expectedCount = phase === 'push' ? completedCount + pendingCount : totalCount;
  return (
    <>
      <ActivityIndicator aria-hidden size={18} color={colors.primary} />
      <Text hasLimitedScale variant="caption" color="primary" style={styles.message}>
        {completedCount > 0
          ? t(`sync.progress.${phase}`, { completedCount, totalCount: expectedCount })
          : t('sync.status.syncing')}
      </Text>
      {completedCount > 0 && expectedCount > 0 && (
        <ProportionBar fraction={completedCount / expectedCount} style={styles.progressBar} />
      )}
    </>
  );
}

function SyncResult({ hasFailed }) {
  const { t } = useTranslation();
  const color = hasFailed ? 'error' : 'success';
  return (
    <>
      <Icon name={hasFailed ? 'cloud-alert-outline' : 'cloud-outline'} size={18} color={color} />
      <Text
        hasLimitedScale
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.message}
      >
        {hasFailed ? t('sync.status.failed') : t('sync.status.online')}
      </Text>
    </>
  );
}

/** Shows the connection or sync state, and the time of the last sync. */
export function SyncStatusBanner() {
  const { isOnline, isSyncing, progress, errorCode } = useSyncStatus();
  if (!isOnline && !isSyncing) {
    return (
      <OfflineBanner>
        <LastSyncTime color="warning" />
      </OfflineBanner>
    );
  }
  return (
    <Banner color="surface">
      {isSyncing ? <SyncProgress {...progress} /> : <SyncResult hasFailed={errorCode !== null} />}
      <LastSyncTime />
    </Banner>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  lastSync: { maxWidth: '42%' },
  progressBar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
