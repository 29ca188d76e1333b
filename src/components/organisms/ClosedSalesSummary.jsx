import { formatMoney } from '@soleira/domain';
import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;

function TrendChart({ label, values }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const heightPerUnit = (CHART_HEIGHT - MIN_BAR_HEIGHT) / Math.max(1, ...values);
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.closed.chart', { period: label, values: values.join(', ') })}
      style={styles.chart}
    >
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.currentBar,
            { height: MIN_BAR_HEIGHT + value * heightPerUnit },
          ]}
        />
      ))}
    </View>
  );
}

function SummaryText({ variant = 'caption', color = 'onAppBarVariant', ...textProps }) {
  return <Text variant={variant} color={color} hasLimitedScale {...textProps} />;
}

/** Closed sales with their value and lives, and a chart of `trend`, for use on the app bar colour. */
export function ClosedSalesSummary({ title, totals, trend, trendLabel }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <SummaryText>{title}</SummaryText>
          <SummaryText variant="display" color="onAppBar">
            {t('home.closed.saleCount', { count: totals.saleCount })}
          </SummaryText>
        </View>
        <TrendChart label={trendLabel} values={trend.map(({ saleCount }) => saleCount)} />
      </View>
      <View style={styles.row}>
        <SummaryText style={styles.texts}>
          {joinPhrases(
            `${formatMoney(totals.monthlyTotalCents)} ${t('common.perMonth')}`,
            t('common.beneficiaryCount', { count: totals.beneficiaryCount }),
          )}
        </SummaryText>
        <SummaryText aria-hidden>{trendLabel}</SummaryText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  summary: { gap: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingBottom: spacing.xs },
  bar: { width: 12, borderRadius: 4, backgroundColor: colors.onAppBar, opacity: 0.4 },
  currentBar: { backgroundColor: colors.accent, opacity: 1 },
});
