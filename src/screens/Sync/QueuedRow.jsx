import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { useClockValue } from '@hooks/useClockValue';
import { useStyles } from '@hooks/useStyles';
import { useSyncStatus } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { describeChange, describeSubject } from './syncDescriptions';

const ICON_BY_ENTITY = {
  client: 'account-outline',
  dependent: 'account-multiple-outline',
  simulation: 'calculator-variant-outline',
  sale: 'file-document-outline',
  historyEntry: 'history',
};

const getTimeMs = (now) => now.getTime();

function RetryCountdown({ nextAttemptAt }) {
  const { t } = useTranslation();
  const seconds = Math.ceil((nextAttemptAt - useClockValue(getTimeMs, 1000)) / 1000);
  if (seconds <= 0) return t('sync.queue.due');
  return seconds < 60
    ? t('sync.queue.retryInSeconds', { seconds })
    : t('sync.queue.retryInMinutes', { minutes: Math.round(seconds / 60) });
}

function DeliveryState({ item: { isBlockedByClient, nextAttemptAt } }) {
  const { t } = useTranslation();
  const { isOnline, progress } = useSyncStatus();
  if (isBlockedByClient) return t('sync.queue.blockedByClient');
  if (!isOnline) return t('sync.queue.offline');
  if (nextAttemptAt > 0) {
    return <RetryCountdown key={nextAttemptAt} nextAttemptAt={nextAttemptAt} />;
  }
  return progress?.phase === 'push' ? t('sync.queue.sending') : t('sync.queue.due');
}

/** Consecutive rows draw one card: `isFirst` and `isLast` round its corners. */
export function QueuedRow({ item, isFirst, isLast }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ListRow
        accessible
        icon={item.kind === 'sign' ? 'file-sign' : ICON_BY_ENTITY[item.entity]}
        label={describeChange(t, item)}
        title={describeSubject(t, item)}
        titleLineCount={2}
        trailing={
          <Text variant="footnote" align="right" hasLimitedScale style={styles.state}>
            <DeliveryState item={item} />
          </Text>
        }
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  state: { maxWidth: 96 },
});
