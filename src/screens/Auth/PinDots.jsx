import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

/** Shows how many digits are entered, and shakes each time `rejectionCount` grows. */
export function PinDots({ enteredCount, totalCount, rejectionCount }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 55 }))));
  }, [rejectionCount, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('auth.pin.progress', { enteredCount, totalCount })}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors }) => ({
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onAppBarVariant,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
});
