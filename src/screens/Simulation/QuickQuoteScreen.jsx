import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { CatalogAgeNotice } from '@components/organisms/CatalogAgeNotice';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { usePlanSelection, useQuoteInputs } from '@hooks/usePlanSelection';
import { useQuoteAges } from '@hooks/useQuoteAges';
import { useTranslation } from '@hooks/useTranslation';

import { AgeFields } from './selection/AgeFields';
import { NoCatalogState } from './selection/NoCatalogState';
import { PlanList } from './selection/PlanList';
import { SelectionBar } from './selection/SelectionBar';

function NoAgesState({ hasInvalidAge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <CatalogAgeNotice />
      {hasInvalidAge ? (
        <EmptyState icon="pencil-outline" title={t('simulation.quote.invalidAge.title')} />
      ) : (
        <EmptyState
          icon="human-male-female-child"
          title={t('simulation.quote.noAges.title')}
          message={t('simulation.quote.noAges.message')}
        >
          <Button
            variant="outlined"
            label={t('simulation.clientPicker.open')}
            onPress={() => navigation.navigate('ClientPicker')}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

function QuotePrices({ ages, hasInvalidAge, planSelection }) {
  const navigation = useNavigation();

  function openComparison() {
    navigation.navigate('QuoteComparison', { ages, ...planSelection.confirmSelection() });
  }

  if (!planSelection.hasCatalog) return <NoCatalogState />;
  if (ages.length === 0) return <NoAgesState hasInvalidAge={hasInvalidAge} />;
  return (
    <>
      <PlanList planSelection={planSelection} />
      {planSelection.planIds.length > 0 && (
        <SelectionBar
          isAboveTabBar
          selectedCount={planSelection.planIds.length}
          onCompare={openComparison}
        />
      )}
    </>
  );
}

function QuickQuote({ catalog, lastRegion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fields, ages, beneficiaries, hasInvalidAge, setAgeText, clearAges } = useQuoteAges();
  const planSelection = usePlanSelection({ catalog, beneficiaries, lastRegion });

  function clearQuote() {
    Keyboard.dismiss();
    clearAges();
    planSelection.clearPlans();
    planSelection.clearFilters();
  }

  const actions = (
    <>
      <IconButton
        icon="eraser"
        color="onAppBar"
        label={t('simulation.quote.clear')}
        onPress={clearQuote}
      />
      <IconButton
        icon="account-search-outline"
        color="onAppBar"
        label={t('simulation.clientPicker.open')}
        onPress={() => navigation.navigate('ClientPicker')}
      />
    </>
  );
  const hasInput = ages.length > 0 || hasInvalidAge;
  return (
    <>
      <AppBar isTopLevel title={t('simulation.quote.title')} actions={hasInput && actions}>
        <AgeFields fields={fields} onChangeText={setAgeText} />
      </AppBar>
      <OfflineBanner />
      <QuotePrices ages={ages} hasInvalidAge={hasInvalidAge} planSelection={planSelection} />
    </>
  );
}

export function QuickQuoteScreen() {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useQuoteInputs()}
      fallbackHeader={<AppBar isTopLevel title={t('simulation.quote.title')} />}
    >
      {({ catalog, lastRegion }) => <QuickQuote catalog={catalog} lastRegion={lastRegion} />}
    </QueryBoundary>
  );
}
