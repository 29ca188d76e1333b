import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '@components/atoms/Text';
import { TimelineItem } from '@components/molecules/TimelineItem';
import { useCurrentUser } from '@context/StoreContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { describeHistoryEntry, joinPhrases } from '@i18n/descriptions';

export function HistoryTimelineItem({ entry, isLast }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { colors, statusColors } = useTheme();
  const user = useCurrentUser();
  return (
    <TimelineItem
      color={entry.type === 'status_change' ? statusColors[entry.outcome].stripe : colors.primary}
      title={describeHistoryEntry(t, entry)}
      caption={joinPhrases(
        formatDateTime(entry.at),
        entry.authorId !== user.id && entry.authorName,
      )}
      isLast={isLast}
    >
      {entry.text !== '' && <Text>{entry.text}</Text>}
      {entry.followUpAt && (
        <Text variant="caption" color="info">
          {t('common.followUpAt', { time: formatDateTime(entry.followUpAt) })}
        </Text>
      )}
    </TimelineItem>
  );
}

export function HistoryTimeline({ entries }) {
  return (
    <View>
      {entries.map((entry, index) => (
        <HistoryTimelineItem key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </View>
  );
}
