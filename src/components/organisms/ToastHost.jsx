import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useKeyboardHeight } from '@hooks/useKeyboardHeight';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

// Keeps a toast above the tab bar and the BottomBar.
const BOTTOM_CLEARANCE = 88;

function ToastMessage({ icon, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.toast}>
      <Icon name={icon} size={20} color="inverseOnSurface" />
      <Text color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="check-circle" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="alert-circle" message={text1} />,
};

/** Toasts let taps through, so they never block the control beneath them. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  // The library avoids the keyboard only on iOS.
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  return (
    <View testID="toast-host" style={[styles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        swipeable={false}
        avoidKeyboard={false}
        bottomOffset={BOTTOM_CLEARANCE}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
