import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from '@components/molecules/ListRow';
import { useClockValue } from '@hooks/useClockValue';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';

const toInstant = (date) => date.toISOString();

/** Opens Log contact, since the next contact completes the follow-up. */
export function OpenFollowUpCard({ entry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatters();
  const { clientId, saleId, followUpAt } = entry;
  const isOverdue = followUpAt < useClockValue(toInstant, 60_000);
  const color = isOverdue ? 'error' : 'primary';
  return (
    <Card isPadded={false} stripeColor={colors[color]}>
      <ListRow
        leading={<Icon name={isOverdue ? 'calendar-alert' : 'calendar-clock'} color={color} />}
        title={isOverdue ? t('history.followUp.overdue') : t('history.followUp.scheduled')}
        subtitle={formatDateTime(followUpAt)}
        onPress={() => navigation.navigate('LogContact', { clientId, saleId })}
      />
    </Card>
  );
}
