import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { StatusChip } from '@components/atoms/StatusChip';
import { SyncBadge } from '@components/atoms/SyncBadge';
import { Text } from '@components/atoms/Text';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

/** @param {object} props.client A row of `useClientSearch`. */
export function ClientCard({ client, ownerName, onPress }) {
  const { t } = useTranslation();
  const { statusColors } = useTheme();
  const { name, city, dependentCount, latestSaleStatus, syncState } = client;
  const dependentsText =
    dependentCount === 0
      ? t('clients.noDependents')
      : t('clients.dependentCount', { count: dependentCount });
  return (
    <Card
      stripeColor={statusColors[latestSaleStatus]?.stripe}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={name} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={2} style={styles.text}>
            {name}
          </Text>
          {latestSaleStatus && <StatusChip status={latestSaleStatus} />}
        </View>
        <View style={[styles.line, styles.wrappingLine]}>
          <Text variant="caption" numberOfLines={1} style={styles.text}>
            {joinPhrases(dependentsText, city)}
          </Text>
          <SyncBadge syncState={syncState} />
        </View>
        {ownerName ? (
          <Text
            variant="footnote"
            numberOfLines={1}
          >{`${t('common.fields.ownerId')}: ${ownerName}`}</Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingLine: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
