import { formatMoney } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { ProportionBar } from '@components/atoms/ProportionBar';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/metrics';

import { MemberFigures } from './MemberFigures';
import { MemberSyncState } from './MemberSyncState';

/** @param {number} props.highestTotalCents The value that fills the bar. */
export function MemberCard({ member, highestTotalCents, onPress }) {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <Avatar name={member.name} size={40} />
        <View style={styles.expanded}>
          <Text weight="semibold" numberOfLines={2}>
            {member.name}
          </Text>
          <MemberSyncState member={member} />
        </View>
        <Icon name="chevron-right" />
      </View>
      <View style={styles.row}>
        <ProportionBar
          fraction={member.monthlyTotalCents / Math.max(1, highestTotalCents)}
          style={styles.expanded}
        />
        <Text weight="semibold" align="right" style={styles.value}>
          {formatMoney(member.monthlyTotalCents)}
        </Text>
      </View>
      <MemberFigures member={member} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  expanded: { flex: 1 },
  // The same width on every card gives the bars one scale.
  value: { minWidth: '36%' },
});
