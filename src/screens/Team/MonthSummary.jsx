import { toCalendarDate, toLocalDate } from '@soleira/domain';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { View } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { ClosedSalesSummary } from '@components/organisms/ClosedSalesSummary';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useStyles } from '@hooks/useStyles';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';
import { radius } from '@themes/metrics';

/** A month selector and that month's closed sales, for the AppBar. `month` is a date in it. */
export function MonthSummary({ month, monthlyTrend, onChangeMonth }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const today = useToday();
  const shiftMonth = (offset) =>
    onChangeMonth(toCalendarDate(addMonths(toLocalDate(month), offset)));
  return (
    <>
      <View style={styles.selector}>
        <IconButton
          icon="chevron-left"
          color="onAppBar"
          label={t('team.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text
          hasLimitedScale
          aria-live="polite"
          weight="semibold"
          color="onAppBar"
          align="center"
          style={styles.month}
        >
          {formatDate(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          color="onAppBar"
          label={t('team.nextMonth')}
          disabled={isSameMonth(toLocalDate(month), toLocalDate(today))}
          onPress={() => shiftMonth(1)}
        />
      </View>
      {monthlyTrend && (
        <ClosedSalesSummary
          title={t('team.closed')}
          totals={monthlyTrend.at(-1)}
          trend={monthlyTrend}
          trendLabel={t('team.trend')}
        />
      )}
    </>
  );
}

const createStyles = ({ colors }) => ({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.appBarControl,
  },
  month: { flex: 1 },
});
