import { LIMITS } from '@soleira/domain';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { BottomBar } from '@components/molecules/BottomBar';
import { useTranslation } from '@hooks/useTranslation';

export function SelectionBar({ selectedCount, isAboveTabBar, onCompare }) {
  const { t } = useTranslation();
  return (
    <BottomBar isAboveTabBar={isAboveTabBar}>
      <View accessible aria-live="polite">
        <Text weight="semibold">
          {t('simulation.selection.count', { selectedCount, limit: LIMITS.comparedPlanCount })}
        </Text>
        <Text variant="caption">{t('simulation.selection.caption')}</Text>
      </View>
      <Button
        label={t('simulation.selection.compare')}
        disabled={selectedCount === 0}
        onPress={onCompare}
      />
    </BottomBar>
  );
}
