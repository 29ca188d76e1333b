import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/metrics';

/** An optional value that was set without typing, with the button that removes it. */
export function RemovableValue({ icon, title, detail, removeLabel, onRemove }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <IconButton icon="close" color="onSurfaceVariant" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
