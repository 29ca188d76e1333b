import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

import { Touchable } from './Touchable';

/** A bordered surface. It is a button when `onPress` is given. */
export function Card({
  stripeColor,
  isPadded = true,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, isPadded && styles.padded, style]}
      {...containerProps}
    >
      {children}
      {stripeColor && <View style={[styles.stripe, { backgroundColor: stripeColor }]} />}
    </Container>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
