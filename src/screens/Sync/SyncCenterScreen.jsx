import { IconButton } from '@components/atoms/IconButton';
import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { PagedList } from '@components/organisms/PagedList';
import { SyncStatusBanner } from '@components/organisms/SyncStatusBanner';
import { useManualSync } from '@hooks/useSync';
import { useConflictResolution, useSyncItems } from '@hooks/useSyncCenter';
import { useTranslation } from '@hooks/useTranslation';

import { CatalogCard } from './CatalogCard';
import { ConflictCard } from './ConflictCard';
import { ContractCard } from './ContractCard';
import { FailureCard } from './FailureCard';
import { QueuedRow } from './QueuedRow';
import { SyncSummary } from './SyncSummary';

export function SyncCenterScreen() {
  const { t } = useTranslation();
  const { syncNow, isRunning } = useManualSync();
  const query = useSyncItems();
  const resolution = useConflictResolution();

  // The keys stop the list from recycling a card, with its running action, for another record.
  function renderItem(item, index) {
    if (item.contract) return <ContractCard key={item.id} item={item} />;
    if (item.conflict) return <ConflictCard key={item.id} item={item} resolution={resolution} />;
    if (item.state !== 'pending') return <FailureCard key={item.id} item={item} />;
    return (
      <QueuedRow
        item={item}
        isFirst={query.data[index - 1]?.state !== 'pending'}
        isLast={index === query.data.length - 1}
      />
    );
  }

  return (
    <>
      <AppBar
        title={t('sync.title')}
        actions={
          <IconButton
            icon="sync"
            color="onAppBar"
            label={t('common.actions.syncNow')}
            isLoading={isRunning}
            onPress={syncNow}
          />
        }
      />
      <SyncStatusBanner />
      <PagedList
        query={query}
        header={<SyncSummary />}
        renderRow={renderItem}
        getItemType={(item) => item.state}
        ItemSeparatorComponent={null}
        ListFooterComponent={CatalogCard}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
    </>
  );
}
