import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useManualSync } from '@hooks/useSync';

/** Pull to refresh that syncs. On Android the scroll view injects its content through `props`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const { syncNow, isRunning } = useManualSync();
  return (
    <RefreshControl
      {...props}
      refreshing={isRunning}
      onRefresh={syncNow}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
