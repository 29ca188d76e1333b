import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';
import { MAX_FONT_SCALE } from '@themes/typography';

// Paper reserves this much above an outlined input for its floating label.
const LABEL_OFFSET = 6;

/** An outlined input with its translated `error`, or else its `hint`, beneath it. */
export function TextField({ label, error, hint, trailing, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const accessory = trailing ?? (error ? <Icon name="alert-circle" color="error" /> : null);
  const message = error || hint;
  return (
    <View style={style}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          accessibilityHint={message || undefined}
          error={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          contentStyle={accessory && styles.contentBesideAccessory}
          outlineStyle={styles.outline}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {message ? (
        <Text
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : undefined}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  input: { backgroundColor: colors.surface },
  multilineInput: { minHeight: 104 },
  outline: { borderRadius: radius.control },
  contentBesideAccessory: { paddingRight: MIN_TOUCH_SIZE },
  accessory: {
    position: 'absolute',
    top: LABEL_OFFSET,
    right: 0,
    bottom: 0,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
