import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@soleira/domain';

import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

function LinkedSaleRow({ icon, label, sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      label={label}
      title={joinPhrases(t(`common.status.${sale.status}`), formatMoney(sale.monthlyTotalCents))}
      onPress={() => navigation.push('SaleDetail', { saleId: sale.id })}
    />
  );
}

/** The sale in one row that opens its client, followed by the sales before and after it. */
export function SaleLinksCard({ detail: { sale, client, previousSale, replacementSale } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const beneficiaryCount = t('common.beneficiaryCount', { count: sale.beneficiaryIds.length });
  return (
    <SectionCard isList>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={joinPhrases(sale.planName, beneficiaryCount)}
        accessibilityHint={t('sales.detail.openClient')}
        onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      >
        <Text variant="caption">
          <Text variant="heading">{formatMoney(sale.monthlyTotalCents)}</Text>{' '}
          {t('common.perMonth')}
        </Text>
      </ListRow>
      {previousSale && (
        <LinkedSaleRow icon="history" label={t('sales.detail.previousSale')} sale={previousSale} />
      )}
      {replacementSale && (
        <LinkedSaleRow
          icon="file-replace-outline"
          label={t('sales.detail.replacementSale')}
          sale={replacementSale}
        />
      )}
    </SectionCard>
  );
}
