import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

/** One step of a dot timeline. Steps are stacked with no gap, so that their lines join. */
export function TimelineItem({ color, title, caption, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.item}>
      <View style={styles.marker}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <Text weight="semibold">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center', paddingTop: spacing.xs, gap: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  body: { flex: 1, gap: spacing.xxs },
  spacedBody: { paddingBottom: spacing.md },
});
