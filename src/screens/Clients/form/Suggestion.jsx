import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

/** A one-tap action between the fields of a form. */
export function Suggestion({ icon, title, detail, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.suggestion}>
      <Icon name={icon} color="primary" />
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold" color="primary">
          {title}
        </Text>
        <Text variant="caption" color="onSurface" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
