import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { CatalogAgeNotice } from '@components/organisms/CatalogAgeNotice';
import { DecisionQueueCard } from '@components/organisms/DecisionQueueCard';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { SyncStatusBanner } from '@components/organisms/SyncStatusBanner';
import { useCurrentUser } from '@context/StoreContext';
import { useHomeSummary } from '@hooks/useHomeSummary';
import { useLastSyncAt } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

import { FirstStepsCard } from './FirstStepsCard';
import { FirstSyncNotice } from './FirstSyncNotice';
import { FollowUpsCard } from './FollowUpsCard';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';
import { StatusCountsCard } from './StatusCountsCard';
import { UnseenDecisionsCard } from './UnseenDecisionsCard';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const summaryQuery = useHomeSummary();
  const { data: lastSyncAt } = useLastSyncAt();
  return (
    <>
      <HomeHeader summary={summaryQuery.data} />
      <SyncStatusBanner />
      <ScrollContent refreshControl={<SyncRefreshControl />}>
        <QuickActions />
        {lastSyncAt === null && <FirstSyncNotice />}
        <CatalogAgeNotice />
        <DecisionQueueCard />
        {isSupervisor && (
          <Card isPadded={false}>
            <ListRow
              icon="chart-bar"
              title={t('team.title')}
              subtitle={t('home.teamHint')}
              onPress={() => navigation.navigate('Team')}
            />
          </Card>
        )}
        <UnseenDecisionsCard />
        <QueryBoundary query={summaryQuery}>
          {({ statusCounts, hasClients }) => (
            <>
              {!hasClients && !isSupervisor && Boolean(lastSyncAt) && <FirstStepsCard />}
              <StatusCountsCard statusCounts={statusCounts} />
              {hasClients && <FollowUpsCard />}
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </>
  );
}
