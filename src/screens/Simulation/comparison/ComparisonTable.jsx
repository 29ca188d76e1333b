import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';
import { MAX_FONT_SCALE } from '@themes/typography';

import { ComparisonPlanHeader } from './ComparisonPlanHeader';
import { ComparisonRow } from './ComparisonRow';
import { listComparisonRows } from './comparisonRows';

/** Narrower than other screens' margin, so that three columns fit in 360 points. */
export const TABLE_MARGIN = spacing.md;

const MIN_COLUMN_WIDTH = 112;
const HIGHLIGHT_TRANSITION = LinearTransition.duration(180);

/** Returns the largest text variant in which every total fits a column. */
function getTotalVariant(quotes) {
  if (quotes.length === 1) return 'display';
  if (quotes.length === 2) return 'title';
  const highestCents = Math.max(...quotes.map((quote) => quote.monthlyTotalCents ?? 0));
  if (highestCents < 10_000_00) return 'heading';
  return highestCents < 100_000_00 ? 'body' : 'caption';
}

/** With large system text the table scrolls sideways, so no price wraps or is cut. */
function useTableWidth(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = columnCount * MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.max(width - 2 * TABLE_MARGIN, minWidth);
}

/** @param {object} props.summary The result of `summarizeComparison`. */
export function ComparisonTable({ summary, chosenPlanId, onChoose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { quotes } = summary;
  const width = useTableWidth(quotes.length);
  const chosenIndex = quotes.findIndex((quote) => quote.plan.id === chosenPlanId);
  const columnPercentage = 100 / quotes.length;
  const hasBestValues = quotes.some(
    (quote) => quote.isCheapest || quote.features.some((feature) => feature.isBest),
  );
  return (
    <View style={styles.container}>
      <ScrollView horizontal bounces={false}>
        <Card isPadded={false} style={{ width }}>
          <View role="radiogroup" style={styles.headers}>
            {quotes.map((quote) => (
              <ComparisonPlanHeader
                key={quote.plan.id}
                quote={quote}
                totalVariant={getTotalVariant(quotes)}
                isOnlyPlan={quotes.length === 1}
                isChosen={quote.plan.id === chosenPlanId}
                onChoose={onChoose}
              />
            ))}
          </View>
          {listComparisonRows(t, summary).map(({ key, ...row }) => (
            <ComparisonRow key={key} {...row} />
          ))}
          {quotes.length > 1 && chosenIndex >= 0 && (
            <Animated.View
              layout={HIGHLIGHT_TRANSITION}
              style={[
                styles.highlight,
                { left: `${chosenIndex * columnPercentage}%`, width: `${columnPercentage}%` },
              ]}
            >
              <View style={styles.highlightTint} />
            </Animated.View>
          )}
        </Card>
      </ScrollView>
      {hasBestValues && (
        <View style={styles.legend}>
          <Icon name="star" size={13} color="success" />
          <Text variant="footnote">{t('simulation.comparison.best')}</Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: { gap: spacing.sm },
  headers: { flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card - 1,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  highlightTint: { flex: 1, opacity: 0.06, backgroundColor: colors.primary },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
