import { Button } from '@components/atoms/Button';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

const HEIGHT = 56;

export const FLOATING_BUTTON_CLEARANCE = HEIGHT + spacing.lg;

export function FloatingButton(buttonProps) {
  const styles = useStyles(createStyles);
  return <Button {...buttonProps} style={styles.button} />;
}

const createStyles = ({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: HEIGHT,
    borderRadius: spacing.lg,
    boxShadow: `0 6px 14px -4px ${colors.backdrop}`,
  },
});
