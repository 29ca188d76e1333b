import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { spacing } from '@themes/metrics';

import { SyncRefreshControl } from './SyncRefreshControl';

function RowGap() {
  return <View style={styles.gap} />;
}

/** FlashList reports the end once, so the request stays pending while a reload delays or cancels it. */
function useNextPageRequest(query) {
  const { data: rows, isEnabled, isSuccess, isFetching, hasNextPage, fetchNextPage } = query;
  const [rowCountAtRequest, setRowCountAtRequest] = useState(null);
  const canFetch = isEnabled && isSuccess && !isFetching && hasNextPage;

  useEffect(() => {
    if (canFetch && rows.length === rowCountAtRequest) fetchNextPage({ cancelRefetch: false });
  });

  return () => setRowCountAtRequest(rows.length);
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
  const requestNextPage = useNextPageRequest(query);
  return (
    <QueryBoundary query={query}>
      {(rows) => (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => renderRow(item, index)}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          ListEmptyComponent={emptyState}
          ItemSeparatorComponent={RowGap}
          onEndReached={requestNextPage}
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
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.sm },
  gap: { height: spacing.sm },
});
