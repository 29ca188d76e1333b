import { formatInteger } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

const FIGURE_NAMES = ['contactCount', 'proposalCount', 'saleCount', 'beneficiaryCount'];

export function MemberFigures({ member }) {
  const { t, language } = useTranslation();
  return (
    <View style={styles.row}>
      {FIGURE_NAMES.map((name) => (
        <View key={name} style={styles.figure}>
          <Text variant="heading">{formatInteger(member[name], language)}</Text>
          <Text variant="footnote">{t(`team.figures.${name}`, { count: member[name] })}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '22%' },
});
