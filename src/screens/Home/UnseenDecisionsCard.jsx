import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@soleira/domain';
import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { StatusChip } from '@components/atoms/StatusChip';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';
import { useUnseenDecisions } from '@hooks/useUnseenDecisions';
import { joinPhrases } from '@i18n/descriptions';

const COLLAPSED_ROW_COUNT = 2;

/** Rejections come first, because they need the rep to act. */
function sortDecisions(sales) {
  return ['rejected', 'approved'].flatMap((status) =>
    sales.filter((sale) => sale.status === status),
  );
}

export function UnseenDecisionsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, markAllSeen } = useUnseenDecisions();
  const [isExpanded, setIsExpanded] = useState(false);
  const sales = sortDecisions(query.data ?? []);
  if (sales.length === 0) return null;

  const visibleSales = isExpanded ? sales : sales.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = sales.length - visibleSales.length;
  return (
    <SectionCard
      isList
      title={t('home.decisions.title')}
      action={<Button variant="text" label={t('home.decisions.markSeen')} onPress={markAllSeen} />}
    >
      {visibleSales.map((sale) => (
        <ListRow
          key={sale.id}
          title={sale.clientName}
          titleLineCount={2}
          trailing={<StatusChip status={sale.status} />}
          onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
        >
          <Text variant="caption" numberOfLines={2}>
            {sale.rejectReason ?? joinPhrases(sale.planName, formatMoney(sale.monthlyTotalCents))}
          </Text>
        </ListRow>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('home.decisions.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}
