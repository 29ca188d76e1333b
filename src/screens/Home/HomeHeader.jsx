import { getFirstName } from '@soleira/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@components/atoms/Text';
import { ClosedSalesSummary } from '@components/organisms/ClosedSalesSummary';
import { useCurrentUser } from '@context/StoreContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useStyles } from '@hooks/useStyles';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { SyncCenterButton } from './SyncCenterButton';

export function HomeHeader({ summary }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { name, role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const today = useToday();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.greetingRow}>
        <View style={styles.greeting}>
          <Text hasLimitedScale variant="caption" color="onAppBarVariant" numberOfLines={1}>
            {formatDate(today, 'weekday')}
          </Text>
          <Text hasLimitedScale role="heading" variant="title" color="onAppBar" numberOfLines={1}>
            {t('home.greeting', { name: getFirstName(name) })}
          </Text>
        </View>
        <SyncCenterButton />
      </View>
      {summary && (
        <ClosedSalesSummary
          title={role === 'supervisor' ? t('home.closed.teamTitle') : t('home.closed.title')}
          totals={summary.monthTotals}
          trend={summary.weeklyTrend}
          trendLabel={t('home.closed.trend')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  header: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.appBar },
  greetingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greeting: { flex: 1 },
});
