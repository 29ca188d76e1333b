import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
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
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        swipeable={false}
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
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
