import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { Text } from './Text';

export function StatusChip({ status }) {
  const { t } = useTranslation();
  const { container, text } = useTheme().statusColors[status];
  return (
    <View style={[styles.chip, { backgroundColor: container }]}>
      <Text variant="footnote" weight="semibold" style={{ color: text }}>
        {t(`common.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.round },
});
