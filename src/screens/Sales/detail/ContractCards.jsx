import { formatTaxId } from '@soleira/domain';
import { Image, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { describeBeneficiary } from '@i18n/descriptions';
import { radius } from '@themes/metrics';

import { PriceCard } from '../PriceCard';
import { ScheduleCard } from '../ScheduleCard';

function SignatureCard({ signature, holder }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <SectionCard title={t('sales.detail.signature')}>
      <Image
        alt={t('sales.detail.signatureOf', { name: holder.name })}
        source={{ uri: `data:image/png;base64,${signature}` }}
        resizeMode="contain"
        style={styles.signature}
      />
      <View>
        <Text align="center">{holder.name}</Text>
        <Text variant="caption" align="center">
          {t('common.fields.taxId')} {formatTaxId(holder.taxId)}
        </Text>
      </View>
    </SectionCard>
  );
}

function BeneficiariesCard({ beneficiaries }) {
  const { t } = useTranslation();
  return (
    <SectionCard isList title={t('sales.detail.beneficiaries')}>
      {beneficiaries.map((beneficiary) => (
        <ListRow
          key={beneficiary.id}
          title={beneficiary.name}
          subtitle={describeBeneficiary(t, beneficiary)}
        />
      ))}
    </SectionCard>
  );
}

/** A signed sale shows only its snapshot, never the current client and dependent records. */
export function ContractCards({ detail: { sale, snapshot, signature, currentBeneficiaries } }) {
  return (
    <>
      {signature && <SignatureCard signature={signature} holder={snapshot.holder} />}
      {snapshot && <PriceCard snapshot={snapshot} />}
      {!snapshot && !sale.signedAt && <BeneficiariesCard beneficiaries={currentBeneficiaries} />}
      <ScheduleCard sale={sale} />
    </>
  );
}

const createStyles = ({ colors }) => ({
  signature: { height: 112, borderRadius: radius.control, backgroundColor: colors.signaturePaper },
});
