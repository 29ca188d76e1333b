import { Card } from '@components/atoms/Card';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { ListRow } from '@components/molecules/ListRow';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { useMemberActivity } from '@hooks/useTeamActivity';
import { useTranslation } from '@hooks/useTranslation';

import { MemberFigures } from './MemberFigures';
import { MemberSyncState } from './MemberSyncState';
import { MonthSummary } from './MonthSummary';
import { ReassignAllButton } from './ReassignAllButton';

export function TeamMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId, month } = route.params;
  const query = useMemberActivity({ memberId, month });
  const openTab = (screen) => navigation.popTo('Tabs', { screen, params: { ownerId: memberId } });
  return (
    <QueryBoundary query={query} fallbackHeader={<AppBar title={t('team.title')} />}>
      {({ member, monthlyTrend }) => (
        <>
          <AppBar title={member.name} subtitle={t(`common.role.${member.role}`)}>
            <MonthSummary
              month={month}
              monthlyTrend={monthlyTrend}
              onChangeMonth={(selectedMonth) => navigation.setParams({ month: selectedMonth })}
            />
          </AppBar>
          <ScrollContent refreshControl={<SyncRefreshControl />}>
            <Card>
              <MemberFigures member={member} />
              <MemberSyncState member={member} />
            </Card>
            <SectionCard isList>
              <ListRow
                icon="account-group-outline"
                title={t('team.member.clients')}
                subtitle={t('team.member.clientCount', { count: member.clientCount })}
                onPress={() => openTab('Clients')}
              />
              <ListRow
                icon="file-document-outline"
                title={t('team.member.sales')}
                subtitle={t('team.member.salesHint')}
                onPress={() => openTab('Sales')}
              />
            </SectionCard>
          </ScrollContent>
          {member.clientCount > 0 && (
            <BottomBar>
              <ReassignAllButton member={member} />
            </BottomBar>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
