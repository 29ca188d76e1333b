import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '@soleira/domain';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SectionCard } from '@components/molecules/SectionCard';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

// The screen width that each column needs for the longest status name, at the default text size.
const WIDTH_PER_COLUMN = 93;

function StatusDistribution({ statusCounts }) {
  const styles = useStyles(createStyles);
  const { statusColors } = useTheme();
  const segments = statusCounts.filter(({ saleCount }) => saleCount > 0);
  return (
    <View
      aria-hidden
      style={[styles.distribution, segments.length === 0 && styles.emptyDistribution]}
    >
      {segments.map(({ status, saleCount }) => (
        <View
          key={status}
          style={[
            styles.segment,
            { flexGrow: saleCount, backgroundColor: statusColors[status].stripe },
          ]}
        />
      ))}
    </View>
  );
}

export function StatusCountsCard({ statusCounts }) {
  const styles = useStyles(createStyles);
  const { t, language } = useTranslation();
  const { statusColors } = useTheme();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (WIDTH_PER_COLUMN * fontScale)));
  const openSales = (status) => navigation.navigate('Sales', { status });
  return (
    <SectionCard
      title={t('home.statusCounts.title')}
      action={
        <IconButton
          icon="chevron-right"
          color="onSurfaceVariant"
          label={t('home.statusCounts.openAll')}
          onPress={() => openSales(null)}
        />
      }
    >
      <StatusDistribution statusCounts={statusCounts} />
      <View style={styles.grid}>
        {statusCounts.map(({ status, saleCount }) => (
          <Touchable
            key={status}
            aria-label={`${t(`common.status.${status}`)}: ${saleCount}`}
            onPress={() => openSales(status)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <Text variant="heading">{formatInteger(saleCount, language)}</Text>
            <View style={styles.legend}>
              <View style={[styles.dot, { backgroundColor: statusColors[status].stripe }]} />
              <Text variant="footnote">{t(`common.status.${status}`)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </SectionCard>
  );
}

const createStyles = ({ colors }) => ({
  distribution: {
    height: 8,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  emptyDistribution: { backgroundColor: colors.outlineVariant },
  segment: { flexBasis: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -spacing.xs },
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
