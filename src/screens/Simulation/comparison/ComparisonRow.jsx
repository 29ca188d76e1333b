import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

function ComparisonCell({ rowLabel, cell, align }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { plan, value, detail, isBest } = cell;
  const description = [value, detail, isBest && t('simulation.comparison.best')].filter(Boolean);
  return (
    <View
      accessible
      aria-label={`${plan.name}, ${rowLabel}: ${description.join(', ')}`}
      style={styles.cell}
    >
      <Text
        variant="caption"
        weight={isBest ? 'semibold' : 'regular'}
        color={isBest ? 'success' : 'onSurface'}
        align={align}
      >
        {isBest && (
          <>
            <Icon name="star" size={13} color="success" />{' '}
          </>
        )}
        {value}
      </Text>
      {detail ? (
        <Text variant="footnote" align={align}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * One compared value for each plan, below its label. A single plan's value is beside the label.
 *
 * @param {{ plan: object, value: string, detail?: string, isBest?: boolean }[]} props.cells
 */
export function ComparisonRow({ label, labelDetail, cells }) {
  const styles = useStyles(createStyles);
  const rowLabel = joinPhrases(label, labelDetail);
  if (cells.length === 1) {
    return (
      <View style={[styles.row, styles.singlePlanRow]}>
        <Text variant="caption" style={styles.cell}>
          {rowLabel}
        </Text>
        <ComparisonCell rowLabel={rowLabel} cell={cells[0]} align="right" />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={[styles.label, { width: `${100 / cells.length}%` }]}>
        <Text variant="footnote">{label}</Text>
        {labelDetail ? <Text variant="footnote">({labelDetail})</Text> : null}
      </View>
      <View style={styles.cells}>
        {cells.map((cell) => (
          <ComparisonCell key={cell.plan.id} rowLabel={rowLabel} cell={cell} align="center" />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  singlePlanRow: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
});
