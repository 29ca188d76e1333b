import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { SearchField } from '@components/molecules/SearchField';
import { ClientCard } from '@components/organisms/ClientCard';
import { PagedList } from '@components/organisms/PagedList';
import { useClientSearch } from '@hooks/useClientSearch';
import { useTranslation } from '@hooks/useTranslation';

export function ClientPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useClientSearch({ searchText });
  const isSearching = searchText.trim() !== '';
  return (
    <>
      <AppBar title={t('simulation.clientPicker.title')}>
        <SearchField
          placeholder={t('clients.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </AppBar>
      <PagedList
        query={query}
        renderRow={(client) => (
          <ClientCard
            client={client}
            onPress={() => navigation.navigate('Simulation', { clientId: client.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={
              isSearching
                ? t('clients.list.noResultsTitle')
                : t('simulation.clientPicker.empty.title')
            }
            message={
              isSearching
                ? t('clients.list.noResultsMessage')
                : t('simulation.clientPicker.empty.message')
            }
          >
            <Button
              icon="plus"
              label={t('common.actions.newClient')}
              onPress={() => navigation.navigate('ClientForm')}
            />
          </EmptyState>
        }
      />
    </>
  );
}
