import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { spacing } from '@themes/metrics';

import { SyncRefreshControl } from './SyncRefreshControl';

function RowGap() {
  return <View style={styles.gap} />;
}

/**
 * Renders a `usePagedQuery` result, with pull to refresh and its loading, error and empty states.
 *
 * @param {number} [props.bottomClearance] Extra room below the last row, for a floating button.
 */
export function PagedList({
  query,
  renderRow,
  header,
  emptyState,
  bottomClearance = 0,
  ...listProps
}) {
  const insets = useSafeAreaInsets();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <QueryBoundary query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <ScrollContent refreshControl={<SyncRefreshControl />} contentStyle={styles.content}>
            {header}
            {emptyState}
          </ScrollContent>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListHeaderComponent={<View style={styles.header}>{header}</View>}
            ItemSeparatorComponent={RowGap}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<SyncRefreshControl />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              ...styles.content,
              paddingBottom: insets.bottom + spacing.lg + bottomClearance,
            }}
            {...listProps}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.sm },
  gap: { height: spacing.sm },
});
