import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useCurrentUser } from '@context/StoreContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useDecisionQueueSummary } from '@hooks/useSales';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

/** Opens a supervisor's decision queue. It renders nothing for a rep or an empty queue. */
export function DecisionQueueCard() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: summary } = useDecisionQueueSummary();
  if (role !== 'supervisor' || !summary?.saleCount) return null;
  return (
    <Card onPress={() => navigation.navigate('DecisionQueue')} style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name="file-clock-outline" color="onAccent" />
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" color="warning">
          {t('sales.queue.summary', { count: summary.saleCount })}
        </Text>
        <Text variant="caption" color="warning">
          {t('sales.queue.oldest', { time: formatDateTime(summary.oldestSignedAt) })}
        </Text>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderColor: colors.accent,
    backgroundColor: colors.warningContainer,
  },
  iconCircle: { padding: spacing.sm, borderRadius: radius.round, backgroundColor: colors.accent },
  texts: { flex: 1, gap: spacing.xxs },
});
