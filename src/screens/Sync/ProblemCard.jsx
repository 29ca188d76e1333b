import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { SyncBadge } from '@components/atoms/SyncBadge';
import { Text } from '@components/atoms/Text';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { describeChange, describeSubject } from './syncDescriptions';

/** The frame of an item that needs the user: what it is, and why it was not sent. */
export function ProblemCard({ item, message, children }) {
  const { t } = useTranslation();
  const { statusColors } = useTheme();
  const isConflict = item.state === 'conflict';
  return (
    <Card
      stripeColor={statusColors[isConflict ? 'submitted' : 'rejected'].stripe}
      style={styles.card}
    >
      <View style={styles.texts}>
        <View style={styles.changeRow}>
          <Text variant="caption" style={styles.change}>
            {describeChange(t, item)}
          </Text>
          <SyncBadge syncState={isConflict ? 'conflict' : 'failed'} />
        </View>
        <Text role="heading" variant="heading">
          {describeSubject(t, item)}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

/** Buttons share a row, and wrap when their labels do not fit. */
export function ProblemActions({ children }) {
  return (
    <View style={styles.actions}>
      {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  texts: { gap: spacing.xxs },
  changeRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  change: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
