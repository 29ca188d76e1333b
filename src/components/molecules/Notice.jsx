import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { radius, spacing } from '@themes/metrics';

const ICON_BY_TONE = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message. `children`, such as a button, follow the text. */
export function Notice({ tone = 'info', icon = ICON_BY_TONE[tone], title, message, children }) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.body}>
        {title ? (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
