import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useManualSync } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

function ActionTile({ icon, label, isPrimary, isLoading, onPress }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Card
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      isPadded={false}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primaryTile]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={24} color={colors.primary} />
      ) : (
        <Icon name={icon} color={isPrimary ? 'onPrimary' : 'primary'} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={isPrimary ? 'onPrimary' : 'onSurface'}
        align="center"
      >
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow, isRunning } = useManualSync();
  return (
    <View style={styles.row}>
      <ActionTile
        isPrimary
        icon="account-plus-outline"
        label={t('common.actions.newClient')}
        onPress={() => navigation.navigate('ClientForm', {})}
      />
      <ActionTile
        icon="calculator-variant-outline"
        label={t('common.tabs.simulate')}
        onPress={() => navigation.navigate('Simulate')}
      />
      <ActionTile
        icon="sync"
        label={t('common.actions.syncNow')}
        isLoading={isRunning}
        onPress={syncNow}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  primaryTile: { borderColor: colors.primary, backgroundColor: colors.primary },
});
