import { View } from 'react-native';

import { EmptyState } from '@components/molecules/EmptyState';
import { HistoryTimelineItem } from '@components/organisms/HistoryTimeline';
import { PagedList } from '@components/organisms/PagedList';
import { useClientHistory } from '@hooks/useClientDetail';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

export function ClientHistory({ clientId }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const query = useClientHistory(clientId);

  // Recycled rows cannot share a parent card, so each draws its own part of one.
  function renderEntry(entry, index) {
    const isLast = index === query.data.length - 1;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        <HistoryTimelineItem entry={entry} isLast={isLast} />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      renderRow={renderEntry}
      ListHeaderComponent={null}
      ItemSeparatorComponent={null}
      emptyState={
        <EmptyState
          icon="timeline-text-outline"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      }
    />
  );
}

const createStyles = ({ colors }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
