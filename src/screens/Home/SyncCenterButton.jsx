import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { useUnsyncedCounts } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';

/** Shows the unsynced count or, in the accent colour, the count of failed and conflicted items. */
export function SyncCenterButton() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useUnsyncedCounts();
  if (!counts) return null;

  const problemCount = counts.failedCount + counts.conflictCount;
  const hasProblems = problemCount > 0;
  const color = hasProblems ? 'onAccent' : 'onAppBar';
  const queueIcon = counts.totalCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
  const label = hasProblems
    ? t('home.unsynced.problemCount', { count: problemCount })
    : t('home.unsynced.pendingCount', { count: counts.totalCount });
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${label}`}
      onPress={() => navigation.navigate('SyncCenter')}
      style={styles.target}
    >
      <View style={[styles.chip, hasProblems && styles.problemChip]}>
        <Icon name={hasProblems ? 'alert' : queueIcon} size={18} color={color} />
        <Text variant="caption" weight="semibold" color={color} hasLimitedScale>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.appBarControl,
  },
  problemChip: { backgroundColor: colors.accent },
});
