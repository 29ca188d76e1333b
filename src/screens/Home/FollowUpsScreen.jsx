import { useState } from 'react';

import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { AppBar } from '@components/molecules/AppBar';
import { ChipRow } from '@components/molecules/ChipRow';
import { EmptyState } from '@components/molecules/EmptyState';
import { PagedList } from '@components/organisms/PagedList';
import { useContactActions } from '@hooks/useContactActions';
import { useFollowUpCounts, useFollowUps } from '@hooks/useFollowUps';
import { useTranslation } from '@hooks/useTranslation';

import { FollowUpRow } from './FollowUpRow';

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const { startCall } = useContactActions();
  const [selectedGroup, setSelectedGroup] = useState('all');
  const query = useFollowUps(selectedGroup);
  const { data: countsByGroup = {} } = useFollowUpCounts();
  return (
    <>
      <AppBar title={t('home.followUps.title')} subtitle={t('home.followUps.subtitle')} />
      <PagedList
        query={query}
        header={
          <ChipRow>
            {Object.entries(countsByGroup).map(([group, count]) => (
              <Chip
                key={group}
                label={t(`home.followUps.groups.${group}`, { count })}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedGroup(group)}
              />
            ))}
          </ChipRow>
        }
        renderRow={(followUp) => (
          <Card isPadded={false}>
            <FollowUpRow followUp={followUp} onCall={startCall} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title={t(`home.followUps.empty.${selectedGroup}`)}
            message={t('home.followUps.emptyHint')}
          />
        }
      />
    </>
  );
}
