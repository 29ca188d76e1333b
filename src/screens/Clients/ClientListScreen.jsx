import { formatInteger } from '@soleira/domain';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { AppBar, AppBarAccessory } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { SearchField } from '@components/molecules/SearchField';
import { ClientCard } from '@components/organisms/ClientCard';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { PagedList } from '@components/organisms/PagedList';
import { useClientCities, useClientCount, useClientSearch } from '@hooks/useClientSearch';
import { useListFilters } from '@hooks/useListFilters';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useTranslation } from '@hooks/useTranslation';

import { ClientFilters } from './list/ClientFilters';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './list/FloatingButton';

const EMPTY_FILTERS = { searchText: '', cityKey: null, ownerId: null };

function ClientCount({ criteria }) {
  const { t, language } = useTranslation();
  const { data: count } = useClientCount(criteria);
  if (!count) return null;
  return (
    <AppBarAccessory>
      <Text variant="caption" color="onAppBarVariant">
        {t('clients.list.count', { count, formattedCount: formatInteger(count, language) })}
      </Text>
    </AppBarAccessory>
  );
}

export function ClientListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listRef, filters, isFiltered, updateFilters, clearFilters } = useListFilters(
    EMPTY_FILTERS,
    route.params,
  );
  const { searchText, cityKey, ownerId } = filters;
  const { data: cities = [] } = useClientCities();
  const { data: members = [] } = useTeamMembers();
  const selectedCity = cities.find((city) => city.key === cityKey);
  const criteria = { searchText, citySpellings: selectedCity?.spellings, ownerId };
  const query = useClientSearch(criteria);

  const newClientProps = {
    icon: 'plus',
    label: t('common.actions.newClient'),
    onPress: () => navigation.navigate('ClientForm'),
  };

  const emptyState = isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('clients.list.noResultsTitle')}
      message={t('clients.list.noResultsMessage')}
    >
      <Button {...newClientProps} />
      <Button variant="text" label={t('common.actions.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="account-plus-outline"
      title={t('clients.list.emptyTitle')}
      message={t('clients.list.emptyMessage')}
    >
      <Button {...newClientProps} />
    </EmptyState>
  );

  return (
    <>
      <AppBar
        isTopLevel
        title={t('common.tabs.clients')}
        actions={<ClientCount criteria={criteria} />}
      >
        <SearchField
          placeholder={t('clients.list.search')}
          value={searchText}
          onChangeText={(text) => updateFilters({ searchText: text })}
        />
      </AppBar>
      <OfflineBanner />
      <PagedList
        ref={listRef}
        query={query}
        header={
          cities.length > 0 && (
            <ClientFilters
              cities={cities}
              cityKey={selectedCity?.key ?? null}
              ownerId={ownerId}
              onChange={updateFilters}
            />
          )
        }
        renderRow={(client) => (
          <ClientCard
            client={client}
            ownerName={members.find((member) => member.id === client.ownerId)?.name}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
        )}
        emptyState={emptyState}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
      />
      {query.data?.length > 0 && <FloatingButton {...newClientProps} />}
    </>
  );
}
