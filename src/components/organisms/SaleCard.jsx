import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { StatusChip } from '@components/atoms/StatusChip';
import { SyncBadge } from '@components/atoms/SyncBadge';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { useTranslation } from '@hooks/useTranslation';
import { describeMonthlyTotal, joinPhrases } from '@i18n/descriptions';

/** A row that opens Sale detail. Its title is `sale.clientName` if present, or else the plan. */
export function SaleCard({ sale, caption }) {
  const { t } = useTranslation();
  const { statusColors } = useTheme();
  const navigation = useNavigation();
  const price = describeMonthlyTotal(t, sale.monthlyTotalCents);
  return (
    <Card
      isPadded={false}
      stripeColor={statusColors[sale.status].stripe}
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    >
      <ListRow
        title={sale.clientName ?? sale.planName}
        titleLineCount={2}
        subtitle={joinPhrases(sale.clientName && sale.planName, caption)}
        trailing={
          <>
            <StatusChip status={sale.status} />
            <SyncBadge syncState={sale.syncState} />
          </>
        }
      >
        <Text variant="caption">
          {joinPhrases(price, t('common.beneficiaryCount', { count: sale.beneficiaryCount }))}
        </Text>
      </ListRow>
    </Card>
  );
}
