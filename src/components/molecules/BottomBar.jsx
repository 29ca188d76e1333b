import { Children } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

/**
 * Holds a screen's primary action above the keyboard and the home bar. Several children share a
 * row, and wrap when their labels do not fit.
 */
export function BottomBar({ hint, isAboveTabBar, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardStickyView enabled={!isAboveTabBar} offset={{ opened: bottomInset }}>
      <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
        {hint ? (
          <Text variant="caption" align="center">
            {hint}
          </Text>
        ) : null}
        <View style={styles.row}>
          {Children.map(children, (child) => child && <View style={styles.item}>{child}</View>)}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  item: { flexGrow: 1, maxWidth: '100%' },
});
