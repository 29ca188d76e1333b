import { useState } from 'react';

import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { useTeamActivity, useTeamRefresh } from '@hooks/useTeamActivity';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

import { IdleProposalsCard } from './IdleProposalsCard';
import { MemberCard } from './MemberCard';
import { MonthSummary } from './MonthSummary';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(useToday());
  const query = useTeamActivity(month);
  useTeamRefresh();
  return (
    <>
      <AppBar title={t('team.title')}>
        <MonthSummary
          month={month}
          monthlyTrend={query.data?.monthlyTrend}
          onChangeMonth={setMonth}
        />
      </AppBar>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {({ members }) => (
          <ScrollContent refreshControl={<SyncRefreshControl />}>
            <IdleProposalsCard />
            {members.length === 0 && (
              <EmptyState
                icon="account-group-outline"
                title={t('team.empty.title')}
                message={t('team.empty.message')}
              />
            )}
            {members.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                highestTotalCents={members[0].monthlyTotalCents}
                onPress={() => navigation.navigate('TeamMember', { memberId: member.id, month })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </>
  );
}
