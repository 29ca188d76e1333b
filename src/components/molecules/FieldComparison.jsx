import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

/** One field's value on this phone and on the server, side by side. */
export function FieldComparison({
  difference: { label, localText, serverText },
  localLabel,
  serverLabel,
}) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const sides = [
    [localLabel, localText || t('sync.conflict.blank')],
    [serverLabel, serverText || t('sync.conflict.blank')],
  ];
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="onSurface">
        {label}
      </Text>
      <View style={styles.sides}>
        {sides.map(([side, text]) => (
          <View key={side} accessible aria-label={`${label}, ${side}: ${text}`} style={styles.side}>
            <Text variant="footnote">{side}</Text>
            <Text variant="caption" weight="semibold" color="onSurface">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.xs },
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
});
