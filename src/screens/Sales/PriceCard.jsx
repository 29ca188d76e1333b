import { formatMoney } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';
import { describeBeneficiary, describePlan, joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

/** A snapshot's plan, the price of each beneficiary and the total. `note` follows the list. */
export function PriceCard({ snapshot, note }) {
  const { t } = useTranslation();
  const { plan, region, beneficiaries, monthlyTotalCents } = snapshot;
  return (
    <SectionCard isList>
      <View style={[styles.section, styles.lines]}>
        <Text variant="caption">{joinPhrases(plan.operator, region.name)}</Text>
        <Text role="heading" variant="title">
          {plan.name}
        </Text>
        <Text variant="caption">{describePlan(t, plan)}</Text>
      </View>
      <View style={[styles.section, styles.beneficiaries]}>
        {beneficiaries.map((beneficiary) => (
          <View key={beneficiary.id} accessible style={styles.row}>
            <View style={[styles.label, styles.lines]}>
              <Text>{beneficiary.name}</Text>
              <Text variant="caption">{describeBeneficiary(t, beneficiary)}</Text>
            </View>
            <Text>{formatMoney(beneficiary.monthlyCents)}</Text>
          </View>
        ))}
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <View accessible style={[styles.section, styles.total]}>
        <Text weight="semibold">{t('sales.monthlyTotal')}</Text>
        <Text variant="headline" color="primary">
          {formatMoney(monthlyTotalCents)}
        </Text>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg },
  lines: { gap: spacing.xxs },
  beneficiaries: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
