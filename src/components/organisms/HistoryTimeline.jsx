import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '@components/atoms/Text';
import { TimelineItem } from '@components/molecules/TimelineItem';
import { useCurrentUser } from '@context/StoreContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { describeHistoryEntry, joinPhrases } from '@i18n/descriptions';

export function HistoryTimeline({ entries }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { colors, statusColors } = useTheme();
  const user = useCurrentUser();
  return (
    <View>
      {entries.map((entry, index) => (
        <TimelineItem
          key={entry.id}
          color={
            entry.type === 'status_change' ? statusColors[entry.outcome].stripe : colors.primary
          }
          title={describeHistoryEntry(t, entry)}
          caption={joinPhrases(
            formatDateTime(entry.at),
            entry.authorId !== user.id && entry.authorName,
          )}
          isLast={index === entries.length - 1}
        >
          {entry.text !== '' && <Text>{entry.text}</Text>}
          {entry.followUpAt && (
            <Text variant="caption" color="info">
              {t('common.followUpAt', { time: formatDateTime(entry.followUpAt) })}
            </Text>
          )}
        </TimelineItem>
      ))}
    </View>
  );
}
