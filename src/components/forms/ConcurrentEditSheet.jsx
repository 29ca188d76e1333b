import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { listFieldDifferences } from '@i18n/fieldValues';
import { radius, spacing } from '@themes/metrics';

function FieldVersion({ caption, text }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.version}>
      <Text variant="footnote">{caption}</Text>
      <Text>{text || '—'}</Text>
    </View>
  );
}

/** Asks which values to save when a pull changed a field that the user also changed. */
export function ConcurrentEditSheet({ typedValues, concurrentEdit }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { pulledValues, keepTypedValues, takePulledValues, cancelSave } = concurrentEdit;
  const differences = listFieldDifferences(t, Object.keys(pulledValues), typedValues, {
    ...typedValues,
    ...pulledValues,
  });

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet title={t('clients.concurrentEdit.title')} onClose={cancelSave}>
      <Text color="onSurfaceVariant">{t('clients.concurrentEdit.message')}</Text>
      {differences.map(({ field, label, localText, serverText }) => (
        <View key={field} style={styles.field}>
          <Text weight="semibold">{label}</Text>
          <View style={styles.versions}>
            <FieldVersion caption={t('clients.concurrentEdit.typed')} text={localText} />
            <FieldVersion caption={t('clients.concurrentEdit.pulled')} text={serverText} />
          </View>
        </View>
      ))}
      <Button label={t('clients.concurrentEdit.keepMine')} onPress={keepTypedValues} />
      <Button
        variant="outlined"
        label={t('clients.concurrentEdit.takeServer')}
        onPress={takePulledValues}
      />
    </BottomSheet>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.xs },
  versions: { flexDirection: 'row', gap: spacing.sm },
  version: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
});
