import { SALE_STATUSES } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { ChipRow } from '@components/molecules/ChipRow';
import { EmptyState } from '@components/molecules/EmptyState';
import { FilterChip } from '@components/molecules/FilterChip';
import { SearchField } from '@components/molecules/SearchField';
import { DecisionQueueCard } from '@components/organisms/DecisionQueueCard';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { RepFilter } from '@components/organisms/RepFilter';
import { useListFilters } from '@hooks/useListFilters';
import { useSaleList } from '@hooks/useSales';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { PeriodFilter } from './list/PeriodFilter';
import { resolveDateRange } from './list/periods';
import { SaleList } from './list/SaleList';

const EMPTY_FILTERS = { search: '', period: null, status: null, ownerId: null };

function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.filterBar}>
      <ChipRow>
        <FilterChip
          label={t('sales.detail.status')}
          anyLabel={t('sales.list.anyStatus')}
          options={SALE_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
        <PeriodFilter period={filters.period} onChange={(period) => onChange({ period })} />
        <RepFilter ownerId={filters.ownerId} onChange={(ownerId) => onChange({ ownerId })} />
      </ChipRow>
    </View>
  );
}

export function SaleListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { listRef, filters, isFiltered, updateFilters, clearFilters } = useListFilters(
    EMPTY_FILTERS,
    route.params,
  );
  const { period, ...criteria } = filters;
  const query = useSaleList({ ...criteria, dateRange: resolveDateRange(period, today) });
  const hasNoSales = !isFiltered && !query.isPlaceholderData && query.data?.length === 0;

  const emptyState = isFiltered ? (
    <EmptyState
      icon="file-search-outline"
      title={t('sales.list.noResults.title')}
      message={t('sales.list.noResults.message')}
    >
      <Button variant="outlined" label={t('common.actions.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="file-sign"
      title={t('sales.list.empty.title')}
      message={t('sales.list.empty.message')}
    >
      <Button
        icon="calculator-variant-outline"
        label={t('sales.list.empty.action')}
        onPress={() => navigation.navigate('Simulate')}
      />
    </EmptyState>
  );

  return (
    <>
      <AppBar isTopLevel title={t('common.tabs.sales')}>
        <SearchField
          placeholder={t('sales.list.search')}
          value={filters.search}
          onChangeText={(search) => updateFilters({ search })}
        />
      </AppBar>
      <OfflineBanner />
      {!hasNoSales && <FilterBar filters={filters} onChange={updateFilters} />}
      <SaleList
        ref={listRef}
        query={query}
        header={!isFiltered && <DecisionQueueCard />}
        emptyState={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
