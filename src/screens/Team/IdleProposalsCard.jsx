import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { useIdleProposalCount } from '@hooks/useTeamActivity';
import { useTranslation } from '@hooks/useTranslation';

/** Renders nothing when no proposal is idle. */
export function IdleProposalsCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data: proposalCount } = useIdleProposalCount();
  if (!proposalCount) return null;
  return (
    <Card isPadded={false} stripeColor={colors.accent}>
      <ListRow
        icon="timer-sand"
        title={t('team.idle.proposalCount', { count: proposalCount })}
        subtitle={t('team.idle.definition')}
        onPress={() => navigation.navigate('IdleProposals')}
      />
    </Card>
  );
}
