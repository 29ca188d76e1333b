import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useContactActions } from '@hooks/useContactActions';
import { useFollowUpCounts, useFollowUpPreview } from '@hooks/useFollowUps';
import { useTranslation } from '@hooks/useTranslation';

import { FollowUpRow } from './FollowUpRow';

export function FollowUpsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCall } = useContactActions();
  const { data: followUps } = useFollowUpPreview();
  const { data: counts } = useFollowUpCounts();
  if (!followUps || !counts) return null;
  return (
    <SectionCard
      isList
      title={t('home.followUps.title')}
      action={
        counts.all > 0 && (
          <Button
            variant="text"
            label={t('home.followUps.seeAll', { count: counts.all })}
            onPress={() => navigation.navigate('FollowUps')}
          />
        )
      }
    >
      {followUps.length === 0 && (
        <ListRow
          icon="calendar-check-outline"
          title={t('home.followUps.empty.all')}
          subtitle={t('home.followUps.emptyHint')}
        />
      )}
      {followUps.map((followUp) => (
        <FollowUpRow key={followUp.id} followUp={followUp} onCall={startCall} />
      ))}
    </SectionCard>
  );
}
