import { useTheme } from 'react-native-paper';

import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { StatusChip } from '@components/atoms/StatusChip';
import { SyncBadge } from '@components/atoms/SyncBadge';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

/** @param {object} props.client A row of `useClientSearch`. */
export function ClientCard({ client, ownerName, onPress }) {
  const { t } = useTranslation();
  const { statusColors } = useTheme();
  const { name, city, dependentCount, latestSaleStatus, syncState } = client;
  const dependentsText =
    dependentCount === 0
      ? t('clients.noDependents')
      : t('clients.dependentCount', { count: dependentCount });
  return (
    <Card isPadded={false} stripeColor={statusColors[latestSaleStatus]?.stripe} onPress={onPress}>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        titleLineCount={2}
        subtitle={joinPhrases(dependentsText, city)}
        trailing={
          <>
            {latestSaleStatus && <StatusChip status={latestSaleStatus} />}
            <SyncBadge syncState={syncState} />
          </>
        }
      >
        {ownerName ? (
          <Text variant="footnote">{`${t('common.fields.ownerId')}: ${ownerName}`}</Text>
        ) : null}
      </ListRow>
    </Card>
  );
}
