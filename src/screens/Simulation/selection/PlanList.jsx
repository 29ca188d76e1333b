import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { EmptyState } from '@components/molecules/EmptyState';
import { SelectField } from '@components/molecules/SelectField';
import { CatalogAgeNotice } from '@components/organisms/CatalogAgeNotice';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { PlanCard } from './PlanCard';
import { PlanFilters } from './PlanFilters';

function PlanListHeader({ planSelection, beneficiaryChips }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <CatalogAgeNotice />
      <Card style={styles.inputs}>
        {beneficiaryChips}
        <SelectField
          label={t('common.fields.region')}
          options={planSelection.regions.map(({ code, name }) => ({ value: code, label: name }))}
          value={planSelection.region}
          onChange={planSelection.selectRegion}
        />
      </Card>
      <PlanFilters filters={planSelection.filters} onChange={planSelection.setFilter} />
    </View>
  );
}

function NoMatchesState({ planSelection }) {
  const { t } = useTranslation();
  if (!planSelection.hasRegionPlans) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('simulation.noRegionPlans.title')}
        message={t('simulation.noRegionPlans.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-off-outline"
      title={t('simulation.noResults.title')}
      message={t('simulation.noResults.message')}
    >
      <Button
        variant="outlined"
        label={t('common.actions.clearFilters')}
        onPress={planSelection.clearFilters}
      />
    </EmptyState>
  );
}

/** The region, the filters and every plan's total, for the result of `usePlanSelection`. */
export function PlanList({ planSelection, beneficiaryChips }) {
  const { visibleQuotes, planIds, togglePlan, hasMatches } = planSelection;
  return (
    <FlashList
      data={visibleQuotes}
      keyExtractor={(quote) => quote.plan.id}
      renderItem={({ item: quote }) => (
        <PlanCard
          quote={quote}
          isSelected={planIds.includes(quote.plan.id)}
          onToggle={togglePlan}
        />
      )}
      ListHeaderComponent={
        <PlanListHeader planSelection={planSelection} beneficiaryChips={beneficiaryChips} />
      }
      ListFooterComponent={hasMatches ? null : <NoMatchesState planSelection={planSelection} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      // The keypad of a quick quote would cover the Compare button.
      onTouchStart={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  inputs: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.xs },
});
