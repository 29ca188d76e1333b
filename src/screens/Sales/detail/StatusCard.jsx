import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '@components/atoms/Text';
import { SectionCard } from '@components/molecules/SectionCard';
import { TimelineItem } from '@components/molecules/TimelineItem';
import { useCurrentUser } from '@context/StoreContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

export function StatusCard({ steps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { statusColors } = useTheme();
  const user = useCurrentUser();
  const currentStatus = steps.at(-1).status;
  return (
    <SectionCard title={t('sales.detail.status')}>
      <View>
        {steps.map(({ status, at, authorId, authorName }) => (
          <TimelineItem
            key={status}
            color={statusColors[status].stripe}
            title={t(`common.status.${status}`)}
            caption={joinPhrases(at && formatDateTime(at), authorId !== user.id && authorName)}
            isLast={status === currentStatus}
          >
            {status === currentStatus && status === 'submitted' && (
              <Text variant="caption" color="warning">
                {t('sales.detail.awaitingDecision')}
              </Text>
            )}
          </TimelineItem>
        ))}
      </View>
    </SectionCard>
  );
}
